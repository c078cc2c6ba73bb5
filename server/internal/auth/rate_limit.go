package auth

import (
	"context"
	"fmt"
	"net/netip"
	"time"

	"stacktally/server/internal/api"
	"stacktally/server/internal/problem"
)

// Limit allows MaxCount requests in a window that opens with the first of them.
type Limit struct {
	MaxCount int
	Window   time.Duration
}

// Limits holds the sign-in rate limits. An empty list means no limit.
type Limits struct {
	CodesPerIP      []Limit
	CodesPerEmail   []Limit
	GuessesPerIP    []Limit
	GuessesPerEmail []Limit
}

// DefaultLimits returns the production limits.
func DefaultLimits() Limits {
	const day = 24 * time.Hour
	return Limits{
		CodesPerIP:      []Limit{{30, time.Hour}},
		CodesPerEmail:   []Limit{{10, time.Hour}, {20, day}},
		GuessesPerIP:    []Limit{{100, time.Hour}},
		GuessesPerEmail: []Limit{{15, time.Hour}, {30, day}},
	}
}

// countRequest counts one request against each limit in order, and fails with rate_limited at the
// first that is exceeded.
func (s *Service) countRequest(ctx context.Context, scope, subject string, limits []Limit) error {
	now := s.Now()
	for _, limit := range limits {
		var requestCount int
		var expiresAt time.Time
		err := s.Pool.QueryRow(ctx, `
			INSERT INTO rate_limits AS stored (key_hash, request_count, expires_at) VALUES ($1, 1, $3)
			ON CONFLICT (key_hash) DO UPDATE SET
				request_count = CASE WHEN stored.expires_at > $2 THEN stored.request_count + 1 ELSE 1 END,
				expires_at = CASE WHEN stored.expires_at > $2 THEN stored.expires_at ELSE $3 END
			RETURNING request_count, expires_at`,
			s.Secret.Derive("rate limit", scope, limit.Window.String(), subject), now, now.Add(limit.Window),
		).Scan(&requestCount, &expiresAt)
		if err != nil {
			return fmt.Errorf("count request: %w", err)
		}
		if requestCount > limit.MaxCount {
			err := problem.New(api.ProblemCodeRateLimited, "more than %d %s in %s", limit.MaxCount, scope, limit.Window)
			err.RetryAfter = expiresAt.Sub(now)
			return err
		}
	}
	return nil
}

// formatNetwork maps an IPv6 address to its /64, all of which one subscriber controls.
func formatNetwork(ip netip.Addr) string {
	if ip.Is6() {
		return netip.PrefixFrom(ip, 64).Masked().String()
	}
	return ip.String()
}
