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

// UnmarshalText parses a hexadecimal key and rejects a short or repetitive one. Its errors never
// contain the text.
func (k *Key) UnmarshalText(text []byte) error {
	decoded, err := hex.DecodeString(string(text))
	distinctCount := len(slices.Compact(slices.Sorted(slices.Values(decoded))))
	if err != nil || len(decoded) < minKeyBytes || distinctCount < minDistinctBytes {
		return fmt.Errorf("expected at least %d random bytes in hexadecimal, as from `openssl rand -hex %[1]d`", minKeyBytes)
	}
	*k = decoded
	return nil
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
