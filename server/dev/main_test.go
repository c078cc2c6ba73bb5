package main

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"regexp"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stacktally/server/dev/standin"
	"stacktally/server/internal/auth"
	"stacktally/server/internal/servertest"
)

func TestSignsManyAccountsInFromLoopbackWithPrintedCodes(t *testing.T) {
	t.Setenv("HOST", "")
	t.Setenv("PORT", "0")
	output := &servertest.LogBuffer{}
	ctx, cancel := context.WithCancel(t.Context())
	var running sync.WaitGroup
	defer running.Wait()
	defer cancel()
	running.Go(func() { assert.NoError(t, run(ctx, true, output)) })
	client := servertest.NewClient(t, output.WaitForMatch(t, regexp.MustCompile(`Sync server: (http://127\.0\.0\.1:\d+)`)))

	for index := range auth.DefaultLimits().CodesPerIP[0].MaxCount + 1 {
		email := fmt.Sprintf("user%d@example.com", index)
		client.RequestCode(email).RequireStatus(204)
		code := output.WaitForMatch(t, regexp.MustCompile(email+`: (\d{6})`))
		client.VerifyCode(email, code).RequireStatus(200)
	}
}

func TestSaysWhatToSetWithoutADatabase(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres:///stacktally?host="+t.TempDir())

	assert.ErrorContains(t, run(t.Context(), false, io.Discard), "set DATABASE_URL")
}

func TestInboxServesTheLatestCodeOfAnAddress(t *testing.T) {
	inbox := standin.NewInbox(io.Discard)
	for _, code := range []string{"111111", "012345"} {
		require.NoError(t, inbox.EnqueueCode(t.Context(), auth.CodeMessage{Email: "alice@example.com", Code: code}))
	}
	handler := addDevRoutes(http.NotFoundHandler(), inbox).ServeHTTP

	assert.JSONEq(t, `{"code":"012345"}`, assert.HTTPBody(handler, "GET", "/dev/inbox", map[string][]string{"email": {"Alice@example.com"}}))
	assert.HTTPStatusCode(t, handler, "GET", "/dev/inbox", map[string][]string{"email": {"bob@example.com"}}, 404)
}

func TestPreflightAllowsOnlyLoopbackOrigins(t *testing.T) {
	handler := addDevRoutes(http.NotFoundHandler(), standin.NewInbox(io.Discard))
	for origin, expectedHeader := range map[string]string{
		"http://localhost:8081":        "http://localhost:8081",
		"http://127.0.0.1:49152":       "http://127.0.0.1:49152",
		"http://localhost.example.com": "",
	} {
		request := httptest.NewRequestWithContext(t.Context(), "OPTIONS", "/sync", nil)
		request.Header.Set("Origin", origin)
		request.Header.Set("Access-Control-Request-Method", "DELETE")
		request.Header.Set("Access-Control-Request-Headers", "authorization,idempotency-key")
		recorder := httptest.NewRecorder()

		handler.ServeHTTP(recorder, request)

		assert.Equal(t, expectedHeader, recorder.Header().Get("Access-Control-Allow-Origin"))
	}
}
