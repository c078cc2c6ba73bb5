package main

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"os/exec"
	"regexp"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stacktally/server/internal/app"
	"stacktally/server/internal/secret"
	"stacktally/server/internal/servertest"
)

const (
	testSecretKey = "000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f"
	testEmail     = "alice@example.com"
)

// createVariables returns valid settings in which every service is at address.
func createVariables(t *testing.T, address string) map[string]string {
	host, port, err := net.SplitHostPort(address)
	require.NoError(t, err)
	return map[string]string{
		"LISTEN_ADDRESS":       "127.0.0.1:0",
		"DATABASE_URL":         "postgres://" + address + "/stacktally",
		"SECRET_KEY":           testSecretKey,
		"REDIS_URL":            "redis://" + address,
		"SMTP_HOST":            host,
		"SMTP_PORT":            port,
		"SMTP_FROM":            "Stacktally <sign-in@example.com>",
		"S3_ENDPOINT":          "http://" + address,
		"S3_BUCKET":            "logos",
		"S3_ACCESS_KEY_ID":     "access-key",
		"S3_SECRET_ACCESS_KEY": "secret-key",
	}
}

// startFailingService returns the address of a listener that closes every connection.
func startFailingService(t *testing.T) string {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, listener.Close()) })
	go func() {
		for conn, err := listener.Accept(); err == nil; conn, err = listener.Accept() {
			_ = conn.Close()
		}
	}()
	return listener.Addr().String()
}

// startProduction runs the production entry point until the test ends.
func startProduction(t *testing.T, variables map[string]string) (servertest.Client, *servertest.LogBuffer) {
	logs := &servertest.LogBuffer{}
	ctx, cancel := context.WithCancel(t.Context())
	var running sync.WaitGroup
	running.Go(func() { assert.NoError(t, run(ctx, variables, slog.New(slog.NewJSONHandler(logs, nil)))) })
	t.Cleanup(func() {
		cancel()
		running.Wait()
	})
	address := logs.WaitForMatch(t, regexp.MustCompile(`"address":"(.+?)"`))
	return servertest.NewClient(t, "http://"+address), logs
}

func TestRefusesToStartWithoutARequiredSetting(t *testing.T) {
	address := startFailingService(t)
	for _, name := range []string{
		"DATABASE_URL", "SECRET_KEY", "REDIS_URL", "SMTP_HOST", "SMTP_FROM",
		"S3_ENDPOINT", "S3_BUCKET", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY",
	} {
		variables := createVariables(t, address)
		delete(variables, name)

		assert.ErrorContains(t, run(t.Context(), variables, slog.New(slog.DiscardHandler)), name)
	}
}

func TestRefusesToStartWithAWeakOrInvalidSetting(t *testing.T) {
	address := startFailingService(t)
	for name, test := range map[string]struct {
		overrides     map[string]string
		expectedError string
	}{
		"short key":            {map[string]string{"SECRET_KEY": testSecretKey[:62]}, "SECRET_KEY"},
		"repetitive key":       {map[string]string{"SECRET_KEY": testSecretKey[:32] + testSecretKey[:32]}, "SECRET_KEY"},
		"passphrase as key":    {map[string]string{"SECRET_KEY": "password-marker"}, "SECRET_KEY"},
		"every proxy trusted":  {map[string]string{"TRUSTED_PROXIES": "10.0.0.0/8,0.0.0.0/0"}, "TRUSTED_PROXIES"},
		"proxy is not a CIDR":  {map[string]string{"TRUSTED_PROXIES": "proxy"}, "TRUSTED_PROXIES"},
		"remote plaintext":     {map[string]string{"SMTP_SECURITY": "none", "SMTP_HOST": "smtp.example.com"}, "SMTP_SECURITY"},
		"unknown security":     {map[string]string{"SMTP_SECURITY": "ssl"}, "SMTP_SECURITY"},
		"password alone":       {map[string]string{"SMTP_PASSWORD": "password-marker"}, "SMTP_USERNAME"},
		"invalid sender":       {map[string]string{"SMTP_FROM": "Stacktally"}, "SMTP_FROM"},
		"endpoint not a URL":   {map[string]string{"S3_ENDPOINT": address}, "S3_ENDPOINT"},
		"invalid Redis URL":    {map[string]string{"REDIS_URL": "redis://:password-marker@[/0"}, "REDIS_URL"},
		"invalid database URL": {map[string]string{"DATABASE_URL": "postgres://user:password-marker@" + address + "/x?sslmode=x"}, "DATABASE_URL"},
	} {
		t.Run(name, func(t *testing.T) {
			variables := createVariables(t, address)
			maps.Copy(variables, test.overrides)

			err := run(t.Context(), variables, slog.New(slog.DiscardHandler))

			require.ErrorContains(t, err, test.expectedError)
			assert.NotContains(t, err.Error(), "password-marker")
		})
	}
}

func TestSyncWorksWhileRedisAndS3AreDown(t *testing.T) {
	key, err := secret.ParseKey(testSecretKey)
	require.NoError(t, err)
	healthy := servertest.Start(t, func(deps *app.Dependencies) { deps.Secret, deps.Now = key, time.Now })
	code := healthy.IssueCode(testEmail)
	variables := createVariables(t, startFailingService(t))
	variables["DATABASE_URL"] = healthy.Pool.Config().ConnString()
	client, _ := startProduction(t, variables)

	client.RequestCode(testEmail).RequireProblem(503, "unavailable")
	client = client.SignInWithCode(testEmail, code)
	client.Upload(servertest.NewPNG("logo")).RequireProblem(503, "unavailable")

	client.Send("GET", "/readyz", nil).RequireStatus(204)
	events := client.OpenEvents()
	client.Push(servertest.NewVariable("value"))
	assert.Positive(t, events.ReadEvent().Cursor)
	assert.Len(t, client.ListRecords(), 1)
	client.Wipe("key")
	assert.Empty(t, client.ListRecords())
}

func TestBinaryLinksNoDevelopmentCode(t *testing.T) {
	dependencies, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	assert.Contains(t, string(dependencies), "stacktally/server/internal/app")
	assert.NotContains(t, string(dependencies), "stacktally/server/dev")
}
