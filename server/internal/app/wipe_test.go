package app_test

import (
	"fmt"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stacktally/server/internal/servertest"
)

func TestWipeDeletesRecordsAndIncrementsTheGeneration(t *testing.T) {
	client := servertest.Start(t).SignIn(aliceEmail)
	client.Push(servertest.NewVariable("value"))
	cursorBefore := client.Pull("since=0").Cursor

	client.Wipe("key")

	assert.Equal(t, servertest.Page{Records: []object{}, Cursor: cursorBefore + 1, Generation: 2}, client.Pull("since=0"))
}

func TestStaleGenerationIsRejectedAfterSigningInAgain(t *testing.T) {
	server := servertest.Start(t)
	server.SignIn(aliceEmail).Wipe("key")
	client := server.SignIn(aliceEmail)
	logo := servertest.NewPNG("logo")

	for _, response := range []servertest.Response{
		client.Send("GET", "/sync?since=0&generation=1", nil),
		client.Send("GET", "/sync?since=9000000000000000&generation=1", nil),
		client.SendPush(1, servertest.NewVariable("value")),
		client.Send("PUT", "/files/"+servertest.HashContent(logo)+"?generation=1", logo),
	} {
		assert.Equal(t, new(int64(2)), response.RequireProblem(409, "stale_generation").Generation)
	}
	assert.Zero(t, server.CountRows("records")+server.CountRows("files"))
}

func TestRepeatedIdempotencyKeyDeletesNothingNewer(t *testing.T) {
	client := servertest.Start(t).SignIn(aliceEmail)
	client.Wipe("first")
	client.Wipe("second")
	client.SendPush(3, servertest.NewVariable("newer")).RequireStatus(200)
	pageBefore := client.Pull("since=0")

	client.Wipe("first")

	assert.Equal(t, pageBefore, client.Pull("since=0"))
}

func TestWipeRequiresAValidIdempotencyKey(t *testing.T) {
	client := servertest.Start(t).SignIn(aliceEmail)

	client.Send("DELETE", "/sync", nil).RequireProblem(400, "invalid_request")
	for _, key := range []string{"", "two words", strings.Repeat("k", 129)} {
		client.WithHeader("Idempotency-Key", key).Send("DELETE", "/sync", nil).RequireProblem(400, "invalid_request")
	}
	assert.Equal(t, int64(1), client.Pull("since=0").Generation)
}

// pushUntilRejected keeps three writers pushing, runs interrupt after each has succeeded once, and
// requires rejectionStatus no later than the first push that starts after it.
func pushUntilRejected(t *testing.T, client servertest.Client, generation int64, rejectionStatus int, interrupt func()) {
	var isInterrupted atomic.Bool
	var started, writing sync.WaitGroup
	for range 3 {
		started.Add(1)
		writing.Go(func() {
			status := client.SendPush(generation, createVariables(20, "value")...).Status
			started.Done()
			for wasInterrupted := false; status == 200 && !wasInterrupted; {
				wasInterrupted = isInterrupted.Load()
				status = client.SendPush(generation, createVariables(20, "value")...).Status
			}
			assert.Equal(t, rejectionStatus, status)
		})
	}
	started.Wait()
	interrupt()
	isInterrupted.Store(true)
	writing.Wait()
}

func TestPushRacingAWipeRestoresNothing(t *testing.T) {
	server := servertest.Start(t)
	client := server.SignIn(aliceEmail)
	for generation := int64(1); generation <= 15; generation++ {
		pushUntilRejected(t, client, generation, 409, func() { client.Wipe(fmt.Sprint("key-", generation)) })

		require.Zero(t, server.CountRows("records"))
	}
}

func TestPushRacingAccountDeletionLeavesNoRecords(t *testing.T) {
	server := servertest.Start(t)
	for range 8 {
		client := server.SignIn(aliceEmail)

		pushUntilRejected(t, client, 1, 401, func() { client.Send("DELETE", "/account", nil).RequireStatus(204) })

		require.Zero(t, server.CountRows("records"))
	}
}
