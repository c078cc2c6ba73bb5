package app_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stacktally/server/internal/app"
	"stacktally/server/internal/servertest"
)

func TestLastWriterWinsInEitherArrivalOrder(t *testing.T) {
	server := servertest.Start(t)
	for name, test := range map[string]struct{ loser, winner object }{
		"later updatedAt":     {object{"updatedAt": 1.0, "deviceId": "z"}, object{"updatedAt": 2.0, "deviceId": "a"}},
		"greater deviceId":    {object{"deviceId": "a"}, object{"deviceId": "b"}},
		"bytewise comparison": {object{"deviceId": "Z"}, object{"deviceId": "a"}},
	} {
		t.Run(name, func(t *testing.T) {
			client := server.SignIn(strings.ReplaceAll(name, " ", "-") + "@example.com").WithTest(t)
			first, second := servertest.NewVariable("first"), servertest.NewVariable("second")
			firstWinner, secondWinner := servertest.MergeFields(first, test.winner), servertest.MergeFields(second, test.winner)

			client.Push(firstWinner, servertest.MergeFields(second, test.loser))
			appliedCount := client.Push(servertest.MergeFields(first, test.loser), secondWinner)

			assert.Equal(t, 1, appliedCount)
			assert.Equal(t, []object{firstWinner, secondWinner}, client.ListRecords())
		})
	}
}

func TestRepeatedPushChangesNothing(t *testing.T) {
	client := servertest.Start(t).SignIn(aliceEmail)
	records := createVariables(3, "value")
	require.Equal(t, 3, client.Push(records...))
	pageBefore := client.Pull("since=0")

	assert.Zero(t, client.Push(records...))
	assert.Equal(t, pageBefore, client.Pull("since=0"))
}

func TestTombstoneErasesContentAndOutranksTheOldCopy(t *testing.T) {
	client := servertest.Start(t).SignIn(aliceEmail)
	record := servertest.NewVariable("value")
	client.Push(record)

	client.Push(servertest.NewTombstone(record))
	client.Push(record)

	assert.Equal(t, []object{servertest.NewTombstone(record)}, client.ListRecords())
}

// startWithQuota returns a client whose account holds two variables of 1,000 characters, not three.
func startWithQuota(t *testing.T) (client servertest.Client, newRecord func() object) {
	server := servertest.Start(t, func(deps *app.Dependencies) { deps.Limits.RecordQuotaBytes = 3000 })
	return server.SignIn(aliceEmail), func() object { return servertest.NewVariable(strings.Repeat("x", 1000)) }
}

func TestPushOverTheQuotaNamesTheRecordsThatGrow(t *testing.T) {
	client, newRecord := startWithQuota(t)
	stored, excess := []object{newRecord(), newRecord()}, newRecord()
	client.Push(stored[0], stored[1])

	problem := client.SendPush(1, stored[0], servertest.NewTombstone(newRecord()), excess).RequireProblem(422, "quota_exceeded")

	require.Len(t, problem.InvalidRecords, 1)
	assert.Equal(t, excess["id"], problem.InvalidRecords[0].ID)
	assert.Equal(t, 2, problem.InvalidRecords[0].Index)
	assert.Equal(t, stored, client.ListRecords())
}

func TestTombstonesBypassTheQuota(t *testing.T) {
	client, newRecord := startWithQuota(t)
	client.Push(newRecord(), newRecord())

	for range 20 {
		assert.Equal(t, 1, client.Push(servertest.NewTombstone(newRecord())))
	}
}

func TestReplacedRecordsReleaseTheirQuota(t *testing.T) {
	client, newRecord := startWithQuota(t)
	edited, deleted := newRecord(), newRecord()
	client.Push(edited, deleted)

	client.Push(servertest.MergeFields(edited, object{"updatedAt": 2000}), servertest.NewTombstone(deleted))

	assert.Equal(t, 1, client.Push(newRecord()))
}

func TestWipeReleasesTheQuota(t *testing.T) {
	client, newRecord := startWithQuota(t)
	client.Push(newRecord(), newRecord())

	client.Wipe("key")

	client.SendPush(2, newRecord(), newRecord()).RequireStatus(200)
}
