package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"stacktally/server/internal/account"
	"stacktally/server/internal/api"
	"stacktally/server/internal/events"
	"stacktally/server/internal/problem"
)

const sessionLifetime = 180 * 24 * time.Hour

// ErrUnauthorized is the result of authenticating any unusable token.
var ErrUnauthorized = problem.New(api.ProblemCodeUnauthorized, "the session token is missing, invalid, expired or revoked")

// Session is an authenticated caller.
type Session struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	// AccountState is read in the same query as the session, so an empty poll needs no other.
	AccountState account.State
}

// Authenticate verifies token and checks that its session has not been revoked.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.deriveSigningKey(), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Now))
	if err != nil {
		return Session{}, ErrUnauthorized
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Session{}, ErrUnauthorized
	}

	session := Session{ID: sessionID}
	state := &session.AccountState
	err = s.Pool.QueryRow(ctx, `
		SELECT accounts.id, generation, cursor, used_bytes
		FROM sessions JOIN accounts ON accounts.id = sessions.account_id
		WHERE sessions.id = $1`, sessionID,
	).Scan(&session.AccountID, &state.Generation, &state.Cursor, &state.UsedBytes)
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, ErrUnauthorized
	}
	if err != nil {
		return Session{}, fmt.Errorf("read session: %w", err)
	}
	return session, nil
}

// RevokeSession invalidates the session's token and ends its event streams.
func (s *Service) RevokeSession(ctx context.Context, session Session) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, session.ID); err != nil {
			return fmt.Errorf("delete session: %w", err)
		}
		return events.Publish(ctx, tx, session.AccountID)
	})
}

func (s *Service) createSession(ctx context.Context, tx pgx.Tx, email string) (api.Session, error) {
	now := s.Now()
	claims := jwt.RegisteredClaims{
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(sessionLifetime)),
	}
	// DO UPDATE, unlike DO NOTHING, returns the existing row.
	err := tx.QueryRow(ctx, `
		WITH account AS (
			INSERT INTO accounts (email) VALUES ($1)
			ON CONFLICT (email) DO UPDATE SET email = excluded.email
			RETURNING id
		)
		INSERT INTO sessions (account_id, expires_at) SELECT id, $2 FROM account
		RETURNING id, account_id`,
		email, claims.ExpiresAt.Time,
	).Scan(&claims.ID, &claims.Subject)
	if err != nil {
		return api.Session{}, fmt.Errorf("create session: %w", err)
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.deriveSigningKey())
	if err != nil {
		return api.Session{}, fmt.Errorf("sign session token: %w", err)
	}
	return api.Session{Token: token, AccountID: claims.Subject}, nil
}

func (s *Service) deriveSigningKey() []byte {
	return s.Secret.Derive("session token")
}
