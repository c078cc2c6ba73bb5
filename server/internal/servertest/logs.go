package servertest

import (
	"regexp"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// LogBuffer collects log output, and is safe for concurrent use.
type LogBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *LogBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(line)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}

// WaitForMatch waits until the output matches pattern, and returns the last group of the match.
func (b *LogBuffer) WaitForMatch(t *testing.T, pattern *regexp.Regexp) string {
	t.Helper()
	WaitUntil(t, func() bool { return pattern.MatchString(b.String()) }, "output does not match %s: %s", pattern, b)
	match := pattern.FindStringSubmatch(b.String())
	return match[len(match)-1]
}

// WaitUntil polls condition, and fails the test if it is still false after 30 seconds.
func WaitUntil(t *testing.T, condition func() bool, format string, args ...any) {
	t.Helper()
	require.Eventuallyf(t, condition, 30*time.Second, 20*time.Millisecond, format, args...)
}
