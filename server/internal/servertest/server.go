// Package servertest runs the server on a temporary database, and provides a client that checks
// every response against openapi.yaml.
package servertest

import (
	"context"
	"io"
	"log/slog"
	"net"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stacktally/server/dev/localdb"
	"stacktally/server/dev/standin"
	"stacktally/server/internal/app"
	"stacktally/server/internal/database"
	"stacktally/server/internal/secret"
)

// Clock is a stopped clock that tests advance.
type Clock struct {
	unixMilli atomic.Int64
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time { return time.UnixMilli(c.unixMilli.Load()) }

// Advance moves the clock by duration, which may be negative.
func (c *Clock) Advance(duration time.Duration) { c.unixMilli.Add(duration.Milliseconds()) }

// Server is a running instance. Its embedded Client has no token.
type Server struct {
	Client
	App   *app.App
	Pool  *pgxpool.Pool
	Clock *Clock
	Logs  *LogBuffer
	// Stop shuts the instance down and waits for it.
	Stop func()

	inbox *standin.Inbox
	deps  app.Dependencies
}

// CreateDatabase returns the URL of an empty database that is dropped when the test ends.
func CreateDatabase(t *testing.T) string {
	t.Helper()
	databaseURL, drop, err := localdb.CreateTemporary(t.Context())
	require.NoError(t, err, "the tests need PostgreSQL: start it, or set DATABASE_URL")
	t.Cleanup(func() { assert.NoError(t, drop()) })
	return databaseURL
}

// Start runs an instance with production limits and the stand-in adapters, after applying overrides.
func Start(t *testing.T, overrides ...func(*app.Dependencies)) *Server {
	t.Helper()
	pool, err := database.Open(t.Context(), CreateDatabase(t))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	objects, err := standin.NewObjectTable(t.Context(), pool)
	require.NoError(t, err)

	server := &Server{Pool: pool, Clock: &Clock{}, Logs: &LogBuffer{}, inbox: standin.NewInbox(io.Discard)}
	server.Clock.unixMilli.Store(time.Date(2027, time.January, 1, 0, 0, 0, 0, time.UTC).UnixMilli())
	server.deps = app.Dependencies{
		Pool:      pool,
		Logger:    slog.New(slog.NewJSONHandler(server.Logs, &slog.HandlerOptions{Level: slog.LevelDebug})),
		Secret:    secret.Key("test secret"),
		CodeQueue: server.inbox,
		Objects:   objects,
		Limits:    app.DefaultLimits(),
		Now:       server.Clock.Now,
	}
	for _, override := range overrides {
		override(&server.deps)
	}
	server.serve(t)
	return server
}

// StartReplica runs another instance on the same database, clock and inbox.
func (s *Server) StartReplica() *Server {
	replica := *s
	replica.serve(s.t)
	return &replica
}

func (s *Server) serve(t *testing.T) {
	instance, err := app.New(s.deps)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(t.Context())
	var serving sync.WaitGroup
	serving.Go(func() { assert.NoError(t, instance.Serve(ctx, listener)) })
	s.App = instance
	s.Stop = func() {
		cancel()
		serving.Wait()
	}
	t.Cleanup(s.Stop)
	s.Client = NewClient(t, "http://"+listener.Addr().String())
}

// IssueCode requests a code for email and returns it.
func (s *Server) IssueCode(email string) string {
	s.t.Helper()
	s.RequestCode(email).RequireStatus(204)
	code, found := s.inbox.GetCode(email)
	require.True(s.t, found)
	return code
}

// SignIn returns a client with a new session for email.
func (s *Server) SignIn(email string) Client {
	s.t.Helper()
	return s.SignInWithCode(email, s.IssueCode(email))
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var rowCount int
	require.NoError(s.t, s.Pool.QueryRow(s.t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}
