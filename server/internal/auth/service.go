// Package auth signs users in with e-mailed one-time codes and manages their sessions.
package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"stacktally/server/internal/secret"
)

// Service keeps all of its state in PostgreSQL, so limits and revocations hold across instances.
type Service struct {
	Pool      *pgxpool.Pool
	Secret    secret.Key
	CodeQueue CodeQueue
	Limits    Limits
	Now       func() time.Time
}

// PurgeExpired deletes expired codes, sessions and rate limit windows.
func (s *Service) PurgeExpired(ctx context.Context) error {
	for _, table := range []string{"sign_in_codes", "sessions", "rate_limits"} {
		if _, err := s.Pool.Exec(ctx, `DELETE FROM `+table+` WHERE expires_at <= $1`, s.Now()); err != nil {
			return fmt.Errorf("purge %s: %w", table, err)
		}
	}
	return nil
}
