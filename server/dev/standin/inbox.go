// Package standin replaces mail, the job queue and the object store in development and tests.
package standin

import (
	"context"
	"fmt"
	"io"
	"sync"

	"stacktally/server/internal/auth"
)

// Inbox is an auth.CodeQueue that prints each code and keeps the latest one per address.
type Inbox struct {
	output io.Writer
	mutex  sync.Mutex
	codes  map[string]string
}

// NewInbox returns an empty Inbox that prints to output.
func NewInbox(output io.Writer) *Inbox {
	return &Inbox{output: output, codes: map[string]string{}}
}

// EnqueueCode delivers the code before it returns.
func (i *Inbox) EnqueueCode(_ context.Context, message auth.CodeMessage) error {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.codes[message.Email] = message.Code
	_, err := fmt.Fprintf(i.output, "Sign-in code for %s: %s\n", message.Email, message.Code)
	return err
}

// GetCode returns the latest code sent to any spelling of email.
func (i *Inbox) GetCode(email string) (code string, found bool) {
	normalizedEmail, err := auth.NormalizeEmail(email)
	if err != nil {
		return "", false
	}
	i.mutex.Lock()
	defer i.mutex.Unlock()
	code, found = i.codes[normalizedEmail]
	return code, found
}
