package app_test

import (
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stacktally/server/internal/servertest"
)

func TestNewAccountPullsAnEmptyFirstGeneration(t *testing.T) {
	client := servertest.Start(t).SignIn(aliceEmail)

	assert.Equal(t, servertest.Page{Records: []object{}, Generation: 1}, client.Pull("since=0"))
}

func TestPagesSplitABatchAtTheLimit(t *testing.T) {
	client := servertest.Start(t).SignIn(aliceEmail)
	records := createVariables(4, "value")
	client.Push(records...)

	first := client.Pull("since=0&limit=2")
	second := client.Pull("since=%d&generation=1&limit=2", first.Cursor)
	third := client.Pull("since=%d&generation=1&limit=2", second.Cursor)

	assert.ElementsMatch(t, records[:2], first.Records)
	assert.True(t, first.HasMore)
	assert.ElementsMatch(t, records[2:], second.Records)
	assert.False(t, second.HasMore)
	assert.Equal(t, servertest.Page{Records: []object{}, Cursor: second.Cursor, Generation: 1}, third)
}

func TestPageOfLargeRecordsEndsAfterFourMebibytes(t *testing.T) {
	client := servertest.Start(t).SignIn(aliceEmail)
	for range 2 {
		client.Push(createVariables(35, strings.Repeat("x", 65536))...)
	}

	first := client.Pull("since=0")
	second := client.Pull("since=%d&generation=1", first.Cursor)

	assert.Len(t, first.Records, 64)
	assert.True(t, first.HasMore)
	assert.Len(t, second.Records, 6)
}

func TestCursorIgnoresDeviceTimeAndAServerClockThatMovesBack(t *testing.T) {
	server := servertest.Start(t)
	client := server.SignIn(aliceEmail)
	client.Push(servertest.NewVariable("recent"))
	cursor := client.Pull("since=0").Cursor
	offlineEdit := servertest.MergeFields(servertest.NewVariable("old"), object{"updatedAt": 1.0})

	server.Clock.Advance(-time.Hour)
	client.Push(offlineEdit)

	assert.Equal(t, []object{offlineEdit}, client.Pull("since=%d&generation=1", cursor).Records)
}

func TestConcurrentPushesHideNoRecordFromAPagingReader(t *testing.T) {
	const writerCount, pushCount, batchSize = 6, 15, 4
	server := servertest.Start(t)
	reader := server.SignIn(aliceEmail)
	writers := []servertest.Client{server.SignIn(aliceEmail), server.StartReplica().SignIn(aliceEmail)}

	var isWritingDone atomic.Bool
	var writing sync.WaitGroup
	for index := range writerCount {
		writing.Go(func() {
			for range pushCount {
				writers[index%2].Push(createVariables(batchSize, "value")...)
			}
		})
	}
	go func() {
		writing.Wait()
		isWritingDone.Store(true)
	}()

	readCounts := map[any]int{}
	var page servertest.Page
	for isLastPage := false; !isLastPage; {
		wasWritingDone := isWritingDone.Load()
		page = reader.Pull("since=%d&generation=1&limit=25", page.Cursor)
		for _, record := range page.Records {
			readCounts[record["id"]]++
			require.Equal(t, 1, readCounts[record["id"]])
		}
		isLastPage = wasWritingDone && !page.HasMore
	}
	assert.Len(t, readCounts, writerCount*pushCount*batchSize)
}

func TestInvalidPullParametersAreNamed(t *testing.T) {
	client := servertest.Start(t).SignIn(aliceEmail)
	for query, parameterName := range map[string]string{
		"":                     "since",
		"since=abc":            "since",
		"since=-1":             "since",
		"since=5":              "generation",
		"since=0&generation=x": "generation",
		"since=0&limit=0":      "limit",
		"since=0&limit=5001":   "limit",
	} {
		assert.Contains(t, client.Send("GET", "/sync?"+query, nil).RequireProblem(400, "invalid_request").Detail, parameterName)
	}
}
