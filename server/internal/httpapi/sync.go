package httpapi

import (
	"fmt"
	"net/http"

	"github.com/go-json-experiment/json"

	"stacktally/server/internal/api"
	"stacktally/server/internal/auth"
	"stacktally/server/internal/problem"
	"stacktally/server/internal/records"
)

const maxPushBodyBytes = 4 << 20

// PullRecords implements GET /sync.
func (s *Server) PullRecords(w http.ResponseWriter, r *http.Request, params api.PullRecordsParams) {
	s.handleWithSession(w, r, func(session auth.Session) error {
		page, err := s.Records.Pull(r.Context(), session.AccountID, session.AccountState, params)
		if err != nil {
			return err
		}
		// The records were validated when pushed; encoding an api.PullResponse would parse them again.
		prefix := fmt.Appendf(nil, `{"cursor":%d,"hasMore":%t,"generation":%d,"records":[`, page.Cursor, page.HasMore, page.Generation)
		writeBody(w, http.StatusOK, "application/json", prefix, page.JoinedRecords, []byte("]}"))
		return nil
	})
}

// PushRecords implements POST /sync.
func (s *Server) PushRecords(w http.ResponseWriter, r *http.Request) {
	s.handleWithSession(w, r, func(session auth.Session) error {
		body, err := readJSONBody(w, r, maxPushBodyBytes)
		if err != nil {
			return err
		}
		var request api.PushRequest
		if err := json.Unmarshal(body, &request, json.RejectUnknownMembers(true), records.DeferredValidation); err != nil {
			return newMalformedBodyError(err)
		}
		appliedCount, err := s.Records.Push(r.Context(), session.AccountID, request)
		if err != nil {
			return err
		}
		return writeJSON(w, api.PushResponse{AppliedCount: appliedCount})
	})
}

// WipeRecords implements DELETE /sync.
func (s *Server) WipeRecords(w http.ResponseWriter, r *http.Request, params api.WipeRecordsParams) {
	s.handleWithSession(w, r, func(session auth.Session) error {
		if s.Validator.Validate("IdempotencyKey", params.IdempotencyKey) != nil {
			return problem.NewInvalidRequest("Idempotency-Key must be 1 to 128 visible ASCII characters")
		}
		return writeNoContent(w, s.Accounts.Wipe(r.Context(), session.AccountID, params.IdempotencyKey))
	})
}
