package app_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stacktally/server/internal/api"
	"stacktally/server/internal/app"
	"stacktally/server/internal/servertest"
)

func TestSpellingsOfOneEmailShareAnAccount(t *testing.T) {
	server := servertest.Start(t)

	assert.Equal(t, server.SignIn(aliceEmail).AccountID, server.SignIn("  Alice@EXAMPLE.com\n").AccountID)
}

func TestRequestingACodeCreatesNoAccount(t *testing.T) {
	server := servertest.Start(t)

	assert.Regexp(t, `^[0-9]{6}$`, server.IssueCode(aliceEmail))
	assert.Zero(t, server.CountRows("accounts"))
}

func TestCodeIsNotStoredInPlaintext(t *testing.T) {
	server := servertest.Start(t)
	code := server.IssueCode(aliceEmail)

	var codeHash []byte
	require.NoError(t, server.Pool.QueryRow(t.Context(), `SELECT code_hash FROM sign_in_codes`).Scan(&codeHash))
	assert.Len(t, codeHash, 32)
	assert.NotContains(t, string(codeHash), code)
}

func TestCodeIsValidForTenMinutes(t *testing.T) {
	server := servertest.Start(t)
	aliceCode, bobCode := server.IssueCode(aliceEmail), server.IssueCode(bobEmail)

	server.Clock.Advance(10*time.Minute - time.Second)
	server.VerifyCode(aliceEmail, aliceCode).RequireStatus(200)
	server.Clock.Advance(time.Second)
	server.VerifyCode(bobEmail, bobCode).RequireProblem(400, "code_expired")
}

func TestCodeIsValidOnlyForItsEmail(t *testing.T) {
	server := servertest.Start(t)

	server.VerifyCode(bobEmail, server.IssueCode(aliceEmail)).RequireProblem(400, "code_expired")
}

func TestNewCodeReplacesThePreviousOne(t *testing.T) {
	server := servertest.Start(t)
	previousCode, code := server.IssueCode(aliceEmail), server.IssueCode(aliceEmail)
	for code == previousCode {
		code = server.IssueCode(aliceEmail)
	}

	server.VerifyCode(aliceEmail, previousCode).RequireProblem(400, "code_incorrect")
	server.VerifyCode(aliceEmail, code).RequireStatus(200)
}

func TestCodeIsAcceptedOnTheFifthAttempt(t *testing.T) {
	server := servertest.Start(t)
	code := server.IssueCode(aliceEmail)
	for range 4 {
		server.VerifyCode(aliceEmail, getIncorrectCode(code)).RequireProblem(400, "code_incorrect")
	}

	server.VerifyCode(aliceEmail, code).RequireStatus(200)
}

func TestConcurrentGuessesGetFiveAttempts(t *testing.T) {
	server := servertest.Start(t, func(deps *app.Dependencies) { deps.Limits.SignIn.GuessesPerEmail = nil })
	code := server.IssueCode(aliceEmail)

	bodies := make([]string, 40)
	countConcurrentStatuses(len(bodies), func(index int) servertest.Response {
		response := server.VerifyCode(aliceEmail, getIncorrectCode(code))
		bodies[index] = string(response.Body)
		return response
	})

	assert.Equal(t, 5, strings.Count(strings.Join(bodies, ""), "code_incorrect"))
	server.VerifyCode(aliceEmail, code).RequireProblem(400, "code_expired")
}

func TestConcurrentUsesOfOneCodeStartOneSession(t *testing.T) {
	server := servertest.Start(t)
	code := server.IssueCode(aliceEmail)

	statuses := countConcurrentStatuses(10, func(int) servertest.Response { return server.VerifyCode(aliceEmail, code) })

	assert.Equal(t, map[int]int{200: 1, 400: 9}, statuses)
}

func TestInvalidSignInRequestsAreRejected(t *testing.T) {
	server := servertest.Start(t)
	for name, test := range map[string]struct {
		path   string
		body   any
		status int
		code   api.ProblemCode
	}{
		"malformed JSON":     {"/auth/code", `{"email":`, 400, "invalid_request"},
		"missing email":      {"/auth/code", object{}, 400, "invalid_request"},
		"unknown field":      {"/auth/code", object{"email": aliceEmail, "name": "Alice"}, 400, "invalid_request"},
		"null character":     {"/auth/code", object{"email": "a\x00@example.com"}, 400, "invalid_request"},
		"no domain":          {"/auth/code", object{"email": "alice"}, 400, "invalid_email"},
		"local domain":       {"/auth/code", object{"email": "alice@localhost"}, 400, "invalid_email"},
		"display name":       {"/auth/code", object{"email": "Alice <alice@example.com>"}, 400, "invalid_email"},
		"line break":         {"/auth/code", object{"email": aliceEmail + "\r\nBcc: " + bobEmail}, 400, "invalid_email"},
		"255-byte email":     {"/auth/code", object{"email": strings.Repeat("a", 243) + "@example.com"}, 400, "invalid_email"},
		"oversized body":     {"/auth/code", object{"email": strings.Repeat("a", 5000)}, 413, "payload_too_large"},
		"five-digit code":    {"/auth/verify", object{"email": aliceEmail, "code": "12345"}, 400, "invalid_request"},
		"code as a number":   {"/auth/verify", object{"email": aliceEmail, "code": 123456}, 400, "invalid_request"},
		"verify a non-email": {"/auth/verify", object{"email": "", "code": "123456"}, 400, "invalid_email"},
	} {
		t.Run(name, func(t *testing.T) {
			server.WithTest(t).Send("POST", test.path, test.body).RequireProblem(test.status, test.code)
		})
	}
	assert.Zero(t, server.CountRows("sign_in_codes"))
}
