// Package app assembles the services into a running server. Each entry point supplies the adapters.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"stacktally/server/internal/account"
	"stacktally/server/internal/auth"
	"stacktally/server/internal/events"
	"stacktally/server/internal/files"
	"stacktally/server/internal/httpapi"
	"stacktally/server/internal/records"
	"stacktally/server/internal/schema"
	"stacktally/server/internal/secret"
)

const (
	readHeaderTimeout = 5 * time.Second
	readTimeout       = 30 * time.Second
	writeTimeout      = 60 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 16 << 10
)

// Limits holds the rate limits and the per-account quotas.
type Limits struct {
	SignIn           auth.Limits
	RecordQuotaBytes int64
	MaxFileCount     int
}

// DefaultLimits returns the production limits.
func DefaultLimits() Limits {
	return Limits{SignIn: auth.DefaultLimits(), RecordQuotaBytes: records.DefaultQuotaBytes, MaxFileCount: files.DefaultMaxFileCount}
}

// Dependencies are the adapters and settings of one instance. Only TrustedProxies is optional.
type Dependencies struct {
	Pool           *pgxpool.Pool
	Logger         *slog.Logger
	Secret         secret.Key
	CodeQueue      auth.CodeQueue
	Objects        files.ObjectStore
	Limits         Limits
	TrustedProxies []netip.Prefix
	Now            func() time.Time
}

// App is one server instance.
type App struct {
	// Handler serves the API. An entry point may wrap it before calling Serve.
	Handler http.Handler

	api      *httpapi.Server
	shutdown chan struct{}
}

// New builds an App and starts nothing.
func New(deps Dependencies) (*App, error) {
	validator, err := schema.NewValidator()
	if err != nil {
		return nil, err
	}
	shutdown := make(chan struct{})
	server := &httpapi.Server{
		Pool:           deps.Pool,
		Logger:         deps.Logger,
		Validator:      validator,
		Auth:           &auth.Service{Pool: deps.Pool, Secret: deps.Secret, CodeQueue: deps.CodeQueue, Limits: deps.Limits.SignIn, Now: deps.Now},
		Accounts:       &account.Service{Pool: deps.Pool, Now: deps.Now},
		Records:        &records.Service{Pool: deps.Pool, Validator: validator, QuotaBytes: deps.Limits.RecordQuotaBytes, Now: deps.Now},
		Files:          &files.Service{Pool: deps.Pool, Objects: deps.Objects, MaxFileCount: deps.Limits.MaxFileCount, Now: deps.Now},
		Hub:            events.NewHub(),
		TrustedProxies: deps.TrustedProxies,
		Shutdown:       shutdown,
	}
	return &App{Handler: server.NewHandler(), api: server, shutdown: shutdown}, nil
}

// RunCleanup purges expired codes and sessions, and deletes wiped and unreferenced files. It is
// idempotent, and safe to run on several instances at once.
func (a *App) RunCleanup(ctx context.Context) error {
	return errors.Join(a.api.Auth.PurgeExpired(ctx), a.api.Files.DeleteUnused(ctx))
}

// Serve handles requests until ctx ends, then finishes the requests in flight and closes the event
// streams. It may be called once.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	var listening sync.WaitGroup
	defer listening.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	listening.Go(func() { a.api.Hub.Listen(ctx, a.api.Pool.Config().ConnConfig, a.api.Logger) })

	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.api.Logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	close(a.shutdown)
	shutdownContext, cancelShutdown := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancelShutdown()
	if err := server.Shutdown(shutdownContext); err != nil {
		return errors.Join(fmt.Errorf("finish requests in flight: %w", err), server.Close())
	}
	a.api.WaitForStreams()
	return nil
}
