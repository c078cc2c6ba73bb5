package httpapi

import (
	"errors"
	"io"
	"mime"
	"net/http"

	"github.com/go-json-experiment/json"

	"stacktally/server/internal/api"
	"stacktally/server/internal/problem"
)

const maxAuthBodyBytes = 4 << 10

func readBody(w http.ResponseWriter, r *http.Request, maxBytes int64) ([]byte, error) {
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxBytes))
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return nil, problem.New(api.ProblemCodePayloadTooLarge, "the body is larger than %d bytes", maxBytes)
	}
	if err != nil {
		return nil, problem.NewInvalidRequest("the body is incomplete")
	}
	return body, nil
}

func readJSONBody(w http.ResponseWriter, r *http.Request, maxBytes int64) ([]byte, error) {
	mediaType, _, err := mime.ParseMediaType(r.Header.Get("Content-Type"))
	if err != nil || mediaType != "application/json" {
		return nil, problem.New(api.ProblemCodeUnsupportedMediaType, "Content-Type must be application/json")
	}
	return readBody(w, r, maxBytes)
}

// decodeAuthRequest validates the body against the schema called schemaName and decodes it.
func (s *Server) decodeAuthRequest(w http.ResponseWriter, r *http.Request, schemaName string, request any) error {
	body, err := readJSONBody(w, r, maxAuthBodyBytes)
	if err != nil {
		return err
	}
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return newMalformedBodyError(err)
	}
	if err := s.Validator.Validate(schemaName, value); err != nil {
		return problem.NewInvalidRequest("%v", err)
	}
	return json.Unmarshal(body, request)
}

func newMalformedBodyError(cause error) error {
	return problem.NewInvalidRequest("the body is malformed: %v", cause)
}
