package app_test

import (
	"sync"

	"stacktally/server/internal/servertest"
)

type object = servertest.Object

const (
	aliceEmail = "alice@example.com"
	bobEmail   = "bob@example.com"
)

// countConcurrentStatuses sends requestCount requests at once and counts their statuses.
func countConcurrentStatuses(requestCount int, send func(index int) servertest.Response) map[int]int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() { statuses[index] = send(index).Status })
	}
	requests.Wait()

	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}

func getIncorrectCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func createVariables(recordCount int, value string) []any {
	records := make([]any, recordCount)
	for index := range records {
		records[index] = servertest.NewVariable(value)
	}
	return records
}
