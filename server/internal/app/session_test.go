package app_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stacktally/server/internal/app"
	"stacktally/server/internal/servertest"
)

func TestProtectedRoutesRequireAToken(t *testing.T) {
	client := servertest.Start(t).WithHeader("Idempotency-Key", "key")
	filePath := "/files/" + servertest.HashContent(nil)
	for _, route := range [][2]string{
		{"GET", "/sync?since=0"}, {"POST", "/sync"}, {"DELETE", "/sync"}, {"GET", "/sync/events"},
		{"GET", filePath}, {"PUT", filePath}, {"DELETE", "/auth/session"}, {"DELETE", "/account"},
	} {
		client.Send(route[0], route[1], nil).RequireProblem(401, "unauthorized")
	}
}

func TestTokenNeedsThePinnedAlgorithmKeyAndExpiry(t *testing.T) {
	var signingKey []byte
	server := servertest.Start(t, func(deps *app.Dependencies) { signingKey = deps.Secret.Derive("session token") })
	client := server.SignIn(aliceEmail)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(client.Token, &claims)
	require.NoError(t, err)

	for name, test := range map[string]struct {
		method         jwt.SigningMethod
		key            any
		claims         jwt.RegisteredClaims
		expectedStatus int
	}{
		"unchanged":       {jwt.SigningMethodHS256, signingKey, claims, 200},
		"unsigned":        {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, claims, 401},
		"other algorithm": {jwt.SigningMethodHS512, signingKey, claims, 401},
		"other key":       {jwt.SigningMethodHS256, []byte("other key"), claims, 401},
		"no expiry":       {jwt.SigningMethodHS256, signingKey, jwt.RegisteredClaims{ID: claims.ID}, 401},
	} {
		t.Run(name, func(t *testing.T) {
			token, err := jwt.NewWithClaims(test.method, test.claims).SignedString(test.key)
			require.NoError(t, err)
			client.WithTest(t).WithHeader("Authorization", "Bearer "+token).Send("GET", "/sync?since=0", nil).RequireStatus(test.expectedStatus)
		})
	}
}

func TestSessionExpiresAfter180Days(t *testing.T) {
	server := servertest.Start(t)
	client := server.SignIn(aliceEmail)

	server.Clock.Advance(179 * 24 * time.Hour)
	client.Send("GET", "/sync?since=0", nil).RequireStatus(200)
	server.Clock.Advance(24 * time.Hour)
	client.Send("GET", "/sync?since=0", nil).RequireProblem(401, "unauthorized")
}

func TestSignOutRevokesOnlyThatSession(t *testing.T) {
	server := servertest.Start(t)
	phone, tablet := server.SignIn(aliceEmail), server.SignIn(aliceEmail)

	phone.Send("DELETE", "/auth/session", nil).RequireStatus(204)

	phone.Send("GET", "/sync?since=0", nil).RequireProblem(401, "unauthorized")
	tablet.Send("GET", "/sync?since=0", nil).RequireStatus(200)
}

func TestDeletingAnAccountRemovesAllOfItsData(t *testing.T) {
	server := servertest.Start(t)
	client := server.SignIn(aliceEmail)
	logo := servertest.NewPNG("logo")
	client.Wipe("key")
	client.Upload(logo).RequireStatus(204)
	client.SendPush(2, servertest.NewProject(logo)).RequireStatus(200)

	client.Send("DELETE", "/account", nil).RequireStatus(204)
	require.NoError(t, server.App.RunCleanup(t.Context()))

	for _, table := range []string{"accounts", "sessions", "records", "wipes", "files", "dev_objects"} {
		assert.Zero(t, server.CountRows(table), table)
	}
	assert.NotEqual(t, client.AccountID, server.SignIn(aliceEmail).AccountID)
}

func TestCleanupPurgesOnlyExpiredSignInRows(t *testing.T) {
	server := servertest.Start(t)
	server.SignIn(aliceEmail)
	server.IssueCode(aliceEmail)
	server.Clock.Advance(181 * 24 * time.Hour)
	server.SignIn(bobEmail)
	server.IssueCode(bobEmail)

	require.NoError(t, server.App.RunCleanup(t.Context()))

	assert.Equal(t, 1, server.CountRows("sessions"))
	assert.Equal(t, 1, server.CountRows("sign_in_codes"))
	assert.Equal(t, 6, server.CountRows("rate_limits"), "two IP windows and Bob's four email windows")
}
