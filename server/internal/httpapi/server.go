// Package httpapi implements the routes of openapi.yaml.
package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"net/netip"
	"strings"
	"sync"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/jackc/pgx/v5/pgxpool"

	"stacktally/server/internal/account"
	"stacktally/server/internal/api"
	"stacktally/server/internal/auth"
	"stacktally/server/internal/events"
	"stacktally/server/internal/files"
	"stacktally/server/internal/problem"
	"stacktally/server/internal/records"
	"stacktally/server/internal/schema"
)

const readinessTimeout = 2 * time.Second

// Server implements api.ServerInterface.
type Server struct {
	Pool           *pgxpool.Pool
	Logger         *slog.Logger
	Validator      *schema.Validator
	Auth           *auth.Service
	Accounts       *account.Service
	Records        *records.Service
	Files          *files.Service
	Hub            *events.Hub
	TrustedProxies []netip.Prefix
	// Shutdown ends every event stream when it is closed.
	Shutdown <-chan struct{}

	streams sync.WaitGroup
}

// NewHandler returns the router with its middleware.
func (s *Server) NewHandler() http.Handler {
	router := chi.NewRouter()
	router.Use(s.logRequests, s.recoverPanics, newClientIPMiddleware(s.TrustedProxies),
		middleware.SetHeader("Cache-Control", "no-store"),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"))
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		s.writeError(w, r, problem.New(api.ProblemCodeNotFound, "no route has this path"))
	})
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		s.writeError(w, r, problem.New(api.ProblemCodeMethodNotAllowed, "this path does not support %s", r.Method))
	})
	return api.HandlerWithOptions(s, api.ChiServerOptions{
		BaseRouter: router,
		ErrorHandlerFunc: func(w http.ResponseWriter, r *http.Request, err error) {
			s.writeError(w, r, problem.NewInvalidRequest("%v", err))
		},
	})
}

// GetHealth implements GET /healthz.
func (s *Server) GetHealth(w http.ResponseWriter, _ *http.Request) {
	w.WriteHeader(http.StatusNoContent)
}

// GetReadiness implements GET /readyz.
func (s *Server) GetReadiness(w http.ResponseWriter, r *http.Request) {
	ctx, cancel := context.WithTimeout(r.Context(), readinessTimeout)
	defer cancel()
	if err := s.Pool.Ping(ctx); err != nil {
		s.writeError(w, r, problem.NewUnavailable("the database", err))
		return
	}
	w.WriteHeader(http.StatusNoContent)
}

// handle writes the error that handler returns, if any.
func (s *Server) handle(w http.ResponseWriter, r *http.Request, handler func() error) {
	if err := handler(); err != nil {
		s.writeError(w, r, err)
	}
}

// handleWithSession is handle for a route that needs a bearer token.
func (s *Server) handleWithSession(w http.ResponseWriter, r *http.Request, handler func(auth.Session) error) {
	s.handle(w, r, func() error {
		scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			return auth.ErrUnauthorized
		}
		session, err := s.Auth.Authenticate(r.Context(), token)
		if err != nil {
			return err
		}
		return handler(session)
	})
}
