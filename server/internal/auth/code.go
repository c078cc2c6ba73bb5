package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/netip"
	"time"

	"github.com/jackc/pgx/v5"

	"stacktally/server/internal/api"
	"stacktally/server/internal/problem"
)

const (
	// CodeLifetime is how long a sign-in code is valid.
	CodeLifetime    = 10 * time.Minute
	maxAttemptCount = 5
)

// CodeMessage is a sign-in code to deliver.
type CodeMessage struct {
	Email     string
	Code      string
	ExpiresAt time.Time
}

// CodeQueue accepts codes for delivery.
type CodeQueue interface {
	EnqueueCode(ctx context.Context, message CodeMessage) error
}

// RequestCode sends a new code to the address, replacing its previous one.
func (s *Service) RequestCode(ctx context.Context, emailInput string, clientIP netip.Addr) error {
	email, err := NormalizeEmail(emailInput)
	if err != nil {
		return err
	}
	if err := s.countRequest(ctx, "codes per IP address", formatNetwork(clientIP), s.Limits.CodesPerIP); err != nil {
		return err
	}
	if err := s.countRequest(ctx, "codes per email", email, s.Limits.CodesPerEmail); err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	message := CodeMessage{Email: email, Code: fmt.Sprintf("%06d", number), ExpiresAt: s.Now().Add(CodeLifetime)}

	// Enqueue first: when the queue is down, the previous code stays valid.
	if err := s.CodeQueue.EnqueueCode(ctx, message); err != nil {
		return problem.NewUnavailable("the mail queue", err)
	}
	_, err = s.Pool.Exec(ctx, `
		INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
		ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
		email, s.hashCode(email, message.Code), message.ExpiresAt)
	if err != nil {
		return fmt.Errorf("store code: %w", err)
	}
	return nil
}

// VerifyCode consumes a correct code and starts a session, creating the account on first use.
func (s *Service) VerifyCode(ctx context.Context, emailInput, code string, clientIP netip.Addr) (api.Session, error) {
	email, err := NormalizeEmail(emailInput)
	if err != nil {
		return api.Session{}, err
	}
	if err := s.countRequest(ctx, "guesses per IP address", formatNetwork(clientIP), s.Limits.GuessesPerIP); err != nil {
		return api.Session{}, err
	}
	if err := s.countRequest(ctx, "guesses per email", email, s.Limits.GuessesPerEmail); err != nil {
		return api.Session{}, err
	}

	var session api.Session
	var isCorrect bool
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) (err error) {
		isCorrect, err = s.attemptCode(ctx, tx, email, code)
		if err != nil || !isCorrect {
			return err // An incorrect guess commits, so that the attempt counts.
		}
		session, err = s.createSession(ctx, tx, email)
		return err
	})
	if err != nil {
		return api.Session{}, err
	}
	if !isCorrect {
		return api.Session{}, problem.New(api.ProblemCodeCodeIncorrect, "code does not match the latest code sent to this email")
	}
	return session, nil
}

// attemptCode counts one attempt and deletes the code if it is correct. The UPDATE locks the row,
// which serializes concurrent guesses.
func (s *Service) attemptCode(ctx context.Context, tx pgx.Tx, email, code string) (isCorrect bool, err error) {
	var codeHash []byte
	err = tx.QueryRow(ctx, `
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE email = $1 AND expires_at > $2 AND attempt_count < $3
		RETURNING code_hash`,
		email, s.Now(), maxAttemptCount,
	).Scan(&codeHash)
	if errors.Is(err, pgx.ErrNoRows) {
		return false, problem.New(api.ProblemCodeCodeExpired, "this email has no valid code: it is expired, used or out of attempts")
	}
	if err != nil {
		return false, fmt.Errorf("count code attempt: %w", err)
	}
	if !hmac.Equal(codeHash, s.hashCode(email, code)) {
		return false, nil
	}
	if _, err := tx.Exec(ctx, `DELETE FROM sign_in_codes WHERE email = $1`, email); err != nil {
		return false, fmt.Errorf("delete used code: %w", err)
	}
	return true, nil
}

func (s *Service) hashCode(email, code string) []byte {
	return s.Secret.Derive("sign-in code", email, code)
}
