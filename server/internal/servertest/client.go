package servertest

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"stacktally/server/internal/api"
)

// Object is a JSON object.
type Object = map[string]any

// Page is a decoded pull response.
type Page struct {
	Records    []Object
	Cursor     int64
	HasMore    bool
	Generation int64
}

// Client calls one instance. It is safe for concurrent use.
type Client struct {
	BaseURL   string
	Token     string
	AccountID string

	t       *testing.T
	headers map[string]string
}

// Without keep-alive, no unused connection delays a server's shutdown.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

// NewClient returns a client with no token.
func NewClient(t *testing.T, baseURL string) Client {
	return Client{BaseURL: baseURL, t: t, headers: map[string]string{"Content-Type": "application/json"}}
}

// WithHeader returns a copy that sends one more header.
func (c Client) WithHeader(name, value string) Client {
	c.headers = maps.Clone(c.headers)
	c.headers[name] = value
	return c
}

// WithTest returns a copy that reports failures to the subtest t.
func (c Client) WithTest(t *testing.T) Client {
	c.t = t
	return c
}

// Send makes a request. A []byte or string body is sent as is, and any other as JSON.
func (c Client) Send(method, path string, body any) Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.BaseURL+path, bytes.NewReader(c.encodeBody(body)))
	require.NoError(c.t, err)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	for name, value := range c.headers {
		request.Header.Set(name, value)
	}
	httpResponse, err := httpClient.Do(request)
	require.NoError(c.t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: c.t}
	require.NoError(c.t, validateResponse(request, response), "%s %s does not match openapi.yaml", method, path)
	return response
}

func (c Client) encodeBody(body any) []byte {
	switch body := body.(type) {
	case nil:
		return nil
	case []byte:
		return body
	case string:
		return []byte(body)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.t, err)
	return encoded
}

// RequestCode sends POST /auth/code.
func (c Client) RequestCode(email string) Response {
	return c.Send("POST", "/auth/code", Object{"email": email})
}

// VerifyCode sends POST /auth/verify.
func (c Client) VerifyCode(email, code string) Response {
	return c.Send("POST", "/auth/verify", Object{"email": email, "code": code})
}

// SignInWithCode returns a copy with a new session.
func (c Client) SignInWithCode(email, code string) Client {
	c.t.Helper()
	var session api.Session
	c.VerifyCode(email, code).Decode(&session)
	c.Token, c.AccountID = session.Token, session.AccountID
	return c
}

// SendPush sends POST /sync.
func (c Client) SendPush(generation int64, records ...any) Response {
	return c.Send("POST", "/sync", Object{"generation": generation, "records": append([]any{}, records...)})
}

// Push pushes to generation 1, requires success and returns appliedCount.
func (c Client) Push(records ...any) int {
	c.t.Helper()
	var result api.PushResponse
	c.SendPush(1, records...).Decode(&result)
	return result.AppliedCount
}

// Pull requires GET /sync with the formatted query to succeed.
func (c Client) Pull(queryFormat string, args ...any) Page {
	c.t.Helper()
	var page Page
	c.Send("GET", "/sync?"+fmt.Sprintf(queryFormat, args...), nil).Decode(&page)
	return page
}

// ListRecords returns the first page's records.
func (c Client) ListRecords() []Object {
	c.t.Helper()
	return c.Pull("since=0").Records
}

// Wipe requires DELETE /sync to succeed.
func (c Client) Wipe(idempotencyKey string) {
	c.t.Helper()
	c.WithHeader("Idempotency-Key", idempotencyKey).Send("DELETE", "/sync", nil).RequireStatus(204)
}

// Upload sends PUT /files with the hash of content.
func (c Client) Upload(content []byte) Response {
	return c.WithHeader("Content-Type", "application/octet-stream").Send("PUT", "/files/"+HashContent(content), content)
}

// Download sends GET /files with the hash of content.
func (c Client) Download(content []byte) Response {
	return c.Send("GET", "/files/"+HashContent(content), nil)
}

// HashContent returns the hexadecimal SHA-256 of content.
func HashContent(content []byte) string {
	return fmt.Sprintf("%x", sha256.Sum256(content))
}
