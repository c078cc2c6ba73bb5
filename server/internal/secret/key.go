// Package secret derives the server's keys from its one configured secret.
package secret

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"slices"
)

const (
	minKeyBytes = 32
	// 32 random bytes have about 30 distinct values; fewer than this indicates a typed pattern.
	minDistinctBytes = 20
)

// Key is the root secret.
type Key []byte

// ParseKey decodes a hexadecimal key and rejects a short or repetitive one. Its error never
// contains the text.
func ParseKey(text string) (Key, error) {
	decoded, err := hex.DecodeString(text)
	distinctCount := len(slices.Compact(slices.Sorted(slices.Values(decoded))))
	if err != nil || len(decoded) < minKeyBytes || distinctCount < minDistinctBytes {
		return nil, fmt.Errorf("expected at least %d random bytes in hexadecimal, as from `openssl rand -hex %[1]d`", minKeyBytes)
	}
	return decoded, nil
}

// Derive returns the 32-byte HMAC-SHA256 of parts, for use as a subkey or a keyed hash. The first
// part names the purpose. No part may contain U+0000, which separates them.
func (k Key) Derive(parts ...string) []byte {
	mac := hmac.New(sha256.New, k)
	for _, part := range parts {
		mac.Write([]byte(part + "\x00"))
	}
	return mac.Sum(nil)
}
