package httpapi

import (
	"net/http"

	"github.com/go-chi/chi/v5/middleware"

	"stacktally/server/internal/api"
	"stacktally/server/internal/auth"
)

// RequestCode implements POST /auth/code.
func (s *Server) RequestCode(w http.ResponseWriter, r *http.Request) {
	s.handle(w, r, func() error {
		var request api.CodeRequest
		if err := s.decodeAuthRequest(w, r, "CodeRequest", &request); err != nil {
			return err
		}
		return writeNoContent(w, s.Auth.RequestCode(r.Context(), request.Email, middleware.GetClientIPAddr(r.Context())))
	})
}

// VerifyCode implements POST /auth/verify.
func (s *Server) VerifyCode(w http.ResponseWriter, r *http.Request) {
	s.handle(w, r, func() error {
		var request api.VerifyRequest
		if err := s.decodeAuthRequest(w, r, "VerifyRequest", &request); err != nil {
			return err
		}
		session, err := s.Auth.VerifyCode(r.Context(), request.Email, request.Code, middleware.GetClientIPAddr(r.Context()))
		if err != nil {
			return err
		}
		return writeJSON(w, session)
	})
}

// DeleteSession implements DELETE /auth/session.
func (s *Server) DeleteSession(w http.ResponseWriter, r *http.Request) {
	s.handleWithSession(w, r, func(session auth.Session) error {
		return writeNoContent(w, s.Auth.RevokeSession(r.Context(), session))
	})
}

// DeleteAccount implements DELETE /account.
func (s *Server) DeleteAccount(w http.ResponseWriter, r *http.Request) {
	s.handleWithSession(w, r, func(session auth.Session) error {
		return writeNoContent(w, s.Accounts.Delete(r.Context(), session.AccountID))
	})
}
