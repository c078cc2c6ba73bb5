package httpapi

import (
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/jackc/pgx/v5/pgconn"

	"stacktally/server/internal/api"
	"stacktally/server/internal/problem"
)

var statusByCode = map[api.ProblemCode]int{
	api.ProblemCodeInvalidRequest:       http.StatusBadRequest,
	api.ProblemCodeInvalidEmail:         http.StatusBadRequest,
	api.ProblemCodeCodeIncorrect:        http.StatusBadRequest,
	api.ProblemCodeCodeExpired:          http.StatusBadRequest,
	api.ProblemCodeUnauthorized:         http.StatusUnauthorized,
	api.ProblemCodeNotFound:             http.StatusNotFound,
	api.ProblemCodeMethodNotAllowed:     http.StatusMethodNotAllowed,
	api.ProblemCodeStaleGeneration:      http.StatusConflict,
	api.ProblemCodePayloadTooLarge:      http.StatusRequestEntityTooLarge,
	api.ProblemCodeUnsupportedMediaType: http.StatusUnsupportedMediaType,
	api.ProblemCodeInvalidRecords:       http.StatusUnprocessableEntity,
	api.ProblemCodeHashMismatch:         http.StatusUnprocessableEntity,
	api.ProblemCodeQuotaExceeded:        http.StatusUnprocessableEntity,
	api.ProblemCodeRateLimited:          http.StatusTooManyRequests,
	api.ProblemCodeInternalError:        http.StatusInternalServerError,
	api.ProblemCodeUnavailable:          http.StatusServiceUnavailable,
}

// writeBody sends the concatenation of parts.
func writeBody(w http.ResponseWriter, status int, contentType string, parts ...[]byte) {
	contentLength := 0
	for _, part := range parts {
		contentLength += len(part)
	}
	w.Header().Set("Content-Type", contentType)
	w.Header().Set("Content-Length", strconv.Itoa(contentLength))
	w.WriteHeader(status)
	for _, part := range parts {
		if _, err := w.Write(part); err != nil {
			return // The client has disconnected.
		}
	}
}

func writeJSON(w http.ResponseWriter, value any) error {
	body, err := json.Marshal(value)
	if err != nil {
		return err
	}
	writeBody(w, http.StatusOK, "application/json", body)
	return nil
}

// writeNoContent responds with 204 if err is nil, and returns err.
func writeNoContent(w http.ResponseWriter, err error) error {
	if err == nil {
		w.WriteHeader(http.StatusNoContent)
	}
	return err
}

// writeError sends err as a problem document. It logs only 5xx errors, since the detail of a 4xx
// may quote the request.
func (s *Server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	failure := classifyError(err)
	status := statusByCode[failure.Code]
	if status >= http.StatusInternalServerError && r.Context().Err() == nil {
		s.Logger.ErrorContext(r.Context(), "request failed", "request_id", middleware.GetReqID(r.Context()), "error", err)
	}
	if failure.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(failure.RetryAfter.Seconds()))))
	}
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	// Invalid UTF-8, the only input that could fail to encode, is replaced.
	body, _ := json.Marshal(api.Problem{
		Title:          http.StatusText(status),
		Status:         status,
		Code:           failure.Code,
		Detail:         failure.Detail,
		Generation:     failure.Generation,
		InvalidRecords: failure.InvalidRecords,
	}, jsontext.AllowInvalidUTF8(true))
	writeBody(w, status, "application/problem+json", body)
}

func classifyError(err error) *problem.Error {
	if failure, ok := errors.AsType[*problem.Error](err); ok {
		return failure
	}
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return problem.NewUnavailable("the database", err)
	}
	return problem.New(api.ProblemCodeInternalError, "the server failed; its log has the cause under this X-Request-Id")
}
