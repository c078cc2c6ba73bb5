package app_test

import (
	"fmt"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stacktally/server/internal/app"
	"stacktally/server/internal/auth"
	"stacktally/server/internal/servertest"
)

func TestCodeLimitPerEmailHoldsAcrossInstances(t *testing.T) {
	server := servertest.Start(t)
	instances := []*servertest.Server{server, server.StartReplica()}

	statuses := countConcurrentStatuses(16, func(index int) servertest.Response { return instances[index%2].RequestCode(aliceEmail) })

	assert.Equal(t, map[int]int{204: 10, 429: 6}, statuses)
}

func TestRateLimitResetsAfterRetryAfter(t *testing.T) {
	server := servertest.Start(t)
	for range 10 {
		server.IssueCode(aliceEmail)
	}
	server.Clock.Advance(20 * time.Minute)

	response := server.RequestCode(aliceEmail)
	response.RequireProblem(429, "rate_limited")
	assert.Equal(t, "2400", response.Header.Get("Retry-After"))
	server.Clock.Advance(2400 * time.Second)
	server.RequestCode(aliceEmail).RequireStatus(204)
}

func TestGuessLimitsHoldAcrossReissuedCodes(t *testing.T) {
	server := servertest.Start(t)
	for range 2 {
		for range 3 {
			code := server.IssueCode(aliceEmail)
			for range 5 {
				server.VerifyCode(aliceEmail, getIncorrectCode(code)).RequireProblem(400, "code_incorrect")
			}
		}
		response := server.VerifyCode(aliceEmail, server.IssueCode(aliceEmail)).RequireStatus(429)
		assert.Equal(t, "3600", response.Header.Get("Retry-After"))
		server.Clock.Advance(time.Hour)
	}

	dailyLimitResponse := server.VerifyCode(aliceEmail, server.IssueCode(aliceEmail)).RequireStatus(429)
	assert.Equal(t, "79200", dailyLimitResponse.Header.Get("Retry-After"))
}

func TestLimitsPerIPHoldAcrossEmails(t *testing.T) {
	server := servertest.Start(t)
	formatEmail := func(index int) string { return fmt.Sprintf("user%d@example.com", index) }

	guessStatuses := countConcurrentStatuses(101, func(index int) servertest.Response { return server.VerifyCode(formatEmail(index), "123456") })
	codeStatuses := countConcurrentStatuses(31, func(index int) servertest.Response { return server.RequestCode(formatEmail(index)) })

	assert.Equal(t, map[int]int{400: 100, 429: 1}, guessStatuses)
	assert.Equal(t, map[int]int{204: 30, 429: 1}, codeStatuses)
}

func TestForwardedForCountsOnlyFromATrustedProxy(t *testing.T) {
	loopback := []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	for name, test := range map[string]struct {
		trustedProxies            []netip.Prefix
		firstHeader, secondHeader string
		expectedSecondStatus      int
	}{
		"no proxy is configured":       {nil, "192.0.2.1", "192.0.2.2", 429},
		"the peer is not the proxy":    {[]netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}, "192.0.2.1", "192.0.2.2", 429},
		"two clients behind the proxy": {loopback, "192.0.2.1", "192.0.2.2", 204},
		"a client prepends an address": {loopback, "192.0.2.1", "192.0.2.2, 192.0.2.1", 429},
		"two addresses in one /64":     {loopback, "2001:db8::1", "2001:db8::2", 429},
	} {
		t.Run(name, func(t *testing.T) {
			server := servertest.Start(t, func(deps *app.Dependencies) {
				deps.TrustedProxies = test.trustedProxies
				deps.Limits.SignIn.CodesPerIP = []auth.Limit{{MaxCount: 1, Window: time.Hour}}
			})

			server.WithHeader("X-Forwarded-For", test.firstHeader).RequestCode(aliceEmail).RequireStatus(204)
			server.WithHeader("X-Forwarded-For", test.secondHeader).RequestCode(bobEmail).RequireStatus(test.expectedSecondStatus)
		})
	}
}
