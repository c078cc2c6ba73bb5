package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/stretchr/testify/require"

	"stacktally/server"
	"stacktally/server/internal/api"
)

// Response is a complete HTTP response that matches openapi.yaml.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t *testing.T
}

// RequireStatus fails the test unless the response has this status.
func (r Response) RequireStatus(status int) Response {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %.500s", r.Body)
	return r
}

// Decode requires status 200 and decodes the body.
func (r Response) Decode(target any) {
	r.t.Helper()
	require.NoError(r.t, json.Unmarshal(r.RequireStatus(200).Body, target))
}

// RequireProblem fails the test unless the response is this problem.
func (r Response) RequireProblem(status int, code api.ProblemCode) api.Problem {
	r.t.Helper()
	var problem api.Problem
	require.NoError(r.t, json.Unmarshal(r.RequireStatus(status).Body, &problem))
	require.Equal(r.t, code, problem.Code, problem.Detail)
	require.Equal(r.t, status, problem.Status)
	return problem
}

var loadDocument = sync.OnceValues(func() (*openapi3.T, error) {
	for _, contentType := range []string{"image/png", "image/jpeg", "image/webp"} {
		openapi3filter.RegisterBodyDecoder(contentType, openapi3filter.FileBodyDecoder)
	}
	return openapi3.NewLoader().LoadFromData(server.OpenAPI)
})

// validateResponse checks the status, headers and body. A route that the document lacks must
// respond with a Problem.
func validateResponse(request *http.Request, response Response) error {
	document, err := loadDocument()
	if err != nil {
		return err
	}
	path := request.URL.Path
	if strings.HasPrefix(path, "/files/") {
		path = "/files/{sha256}"
	}
	pathItem := document.Paths.Value(path)
	if pathItem == nil || pathItem.GetOperation(request.Method) == nil {
		var value any
		if err := json.Unmarshal(response.Body, &value); err != nil {
			return err
		}
		return document.Components.Schemas["Problem"].Value.VisitJSON(value)
	}
	route := &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: request.Method, Operation: pathItem.GetOperation(request.Method)}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
}
