package auth

import (
	"net/mail"
	"strings"

	"stacktally/server/internal/api"
	"stacktally/server/internal/problem"
)

const maxEmailBytes = 254

// NormalizeEmail trims and lowercases a bare address. The result identifies the account and is
// also where the code is sent, so two spellings that fold together reach one mailbox.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	parsed, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	isDomainName := strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
	if err != nil || parsed.Address != email || !isDomainName || len(email) > maxEmailBytes {
		return "", problem.New(api.ProblemCodeInvalidEmail,
			"email must be an address like name@example.com, of at most %d bytes", maxEmailBytes)
	}
	return email, nil
}
