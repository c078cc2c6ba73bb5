// Package problem defines the errors that the API reports to its clients.
package problem

import (
	"fmt"
	"time"

	"stacktally/server/internal/api"
)

// Error is a failure with a stable code. Every field except Cause is sent to the client.
type Error struct {
	Code           api.ProblemCode
	Detail         string
	Generation     *int64
	InvalidRecords []api.InvalidRecord
	RetryAfter     time.Duration
	Cause          error
}

// New returns an Error with a formatted detail.
func New(code api.ProblemCode, format string, args ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, args...)}
}

// NewInvalidRequest reports a malformed body or parameter.
func NewInvalidRequest(format string, args ...any) *Error {
	return New(api.ProblemCodeInvalidRequest, format, args...)
}

// NewUnavailable reports that a service the request depends on failed with cause.
func NewUnavailable(service string, cause error) *Error {
	return &Error{Code: api.ProblemCodeUnavailable, Detail: service + " is unavailable", Cause: cause}
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return e.Detail + ": " + e.Cause.Error()
	}
	return e.Detail
}

func (e *Error) Unwrap() error { return e.Cause }
