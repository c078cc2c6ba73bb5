package app_test

import (
	"context"
	"net"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"stacktally/server/internal/app"
	"stacktally/server/internal/auth"
	"stacktally/server/internal/servertest"
)

// codeQueueFunc adapts a function to auth.CodeQueue.
type codeQueueFunc func() error

func (f codeQueueFunc) EnqueueCode(context.Context, auth.CodeMessage) error { return f() }

func TestOnlyReadinessDependsOnTheDatabase(t *testing.T) {
	server := servertest.Start(t)
	server.Send("GET", "/readyz", nil).RequireStatus(204)

	server.Pool.Close()

	server.Send("GET", "/readyz", nil).RequireProblem(503, "unavailable")
	server.Send("GET", "/healthz", nil).RequireStatus(204)
}

func TestUnknownRoutesGetProblemDocuments(t *testing.T) {
	server := servertest.Start(t)

	server.Send("GET", "/dev/inbox?email="+aliceEmail, nil).RequireProblem(404, "not_found")
	server.Send("PATCH", "/sync", nil).RequireProblem(405, "method_not_allowed")
}

func TestPanicIsLoggedAndNotSentToTheClient(t *testing.T) {
	server := servertest.Start(t, func(deps *app.Dependencies) {
		deps.CodeQueue = codeQueueFunc(func() error { panic("panic-marker") })
	})

	response := server.RequestCode(aliceEmail)

	assert.NotContains(t, response.RequireProblem(500, "internal_error").Detail, "panic-marker")
	assert.Contains(t, server.Logs.String(), `"request_id":"`+response.Header.Get("X-Request-Id")+`","error":"panic: panic-marker`)
}

func TestLogsHaveRequestIDsAndNoUserContent(t *testing.T) {
	server := servertest.Start(t)
	code := server.IssueCode(aliceEmail)
	client := server.SignInWithCode(aliceEmail, code)
	client.OpenEvents()
	client.Push(servertest.NewVariable("content-marker"))
	client.SendPush(1, newVariableWithFields(object{"type": "content-marker"})).RequireStatus(422)
	requestID := client.Send("GET", "/sync?since=0", nil).Header.Get("X-Request-Id")
	server.Stop()

	logs := server.Logs.String()
	assert.Contains(t, logs, `"request_id":"`+requestID+`","method":"GET","route":"/sync","status":200`)
	assert.NotRegexp(t, `[^0-9.:]`+code+`[^0-9]`, logs, "digits after a period or colon are a time or duration")
	for _, content := range []string{client.Token, aliceEmail, "content-marker"} {
		assert.NotContains(t, logs, content)
	}
}

func TestShutdownFinishesARequestInFlight(t *testing.T) {
	started, resume := make(chan struct{}), make(chan struct{})
	server := servertest.Start(t, func(deps *app.Dependencies) {
		deps.CodeQueue = codeQueueFunc(func() error {
			close(started)
			<-resume
			return nil
		})
	})
	statuses := make(chan int)
	go func() {
		defer close(statuses)
		statuses <- server.RequestCode(aliceEmail).Status
	}()
	<-started

	go server.Stop()
	servertest.WaitUntil(t, func() bool {
		conn, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.BaseURL, "http://"))
		return err != nil || conn.Close() != nil
	}, "the listener is still open")
	close(resume)

	assert.Equal(t, 204, <-statuses)
}

func TestShutdownClosesEventStreams(t *testing.T) {
	server := servertest.Start(t)
	events := server.SignIn(aliceEmail).OpenEvents()

	server.Stop()

	assert.Equal(t, 1001, events.ReadCloseCode())
}
