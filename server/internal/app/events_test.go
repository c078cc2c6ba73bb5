package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stacktally/server/internal/api"
	"stacktally/server/internal/servertest"
)

func TestStreamStartsWithTheCurrentCursor(t *testing.T) {
	client := servertest.Start(t).SignIn(aliceEmail)
	client.Push(servertest.NewVariable("value"))

	assert.Equal(t, api.SyncEvent{Cursor: client.Pull("since=0").Cursor, Generation: 1}, client.OpenEvents().FirstEvent)
}

func TestPushAndWipeReachAStreamOnAnotherInstance(t *testing.T) {
	server := servertest.Start(t)
	writer := server.SignIn(aliceEmail)
	events := server.StartReplica().SignIn(aliceEmail).OpenEvents()

	writer.Push(servertest.NewVariable("value"))
	assert.Equal(t, api.SyncEvent{Cursor: writer.Pull("since=0").Cursor, Generation: 1}, events.ReadEvent())
	writer.Wipe("key")
	assert.Equal(t, api.SyncEvent{Cursor: writer.Pull("since=0").Cursor, Generation: 2}, events.ReadEvent())
}

func TestPushDuringAListenerOutageIsDeliveredAfterReconnecting(t *testing.T) {
	server := servertest.Start(t)
	client := server.SignIn(aliceEmail)
	events := client.OpenEvents()
	client.Push(servertest.NewVariable("before"))
	events.ReadEvent()
	var isTerminated bool
	require.NoError(t, server.Pool.QueryRow(t.Context(), `
		SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
		WHERE datname = current_database() AND query ILIKE 'listen %'`).Scan(&isTerminated))
	require.True(t, isTerminated)

	client.Push(servertest.NewVariable("during"))

	assert.Equal(t, client.Pull("since=0").Cursor, events.ReadEvent().Cursor)
}

func TestEndingTheSessionClosesItsStream(t *testing.T) {
	server := servertest.Start(t)
	for _, path := range []string{"/auth/session", "/account"} {
		client := server.SignIn(aliceEmail)
		events := client.OpenEvents()

		client.Send("DELETE", path, nil).RequireStatus(204)

		assert.Equal(t, 4401, events.ReadCloseCode(), path)
	}
}

func TestStreamIgnoresATokenInTheURL(t *testing.T) {
	server := servertest.Start(t)

	server.Send("GET", "/sync/events?token="+server.SignIn(aliceEmail).Token, nil).RequireProblem(401, "unauthorized")
}

func TestStreamRequiresAWebSocketUpgrade(t *testing.T) {
	server := servertest.Start(t)
	client := server.WithHeader("Sec-WebSocket-Protocol", "stacktally.v1, bearer."+server.SignIn(aliceEmail).Token)

	client.Send("GET", "/sync/events", nil).RequireProblem(400, "invalid_request")
}
