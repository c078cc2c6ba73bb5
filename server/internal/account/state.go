// Package account owns an account's sync state, its row lock, and the deletion of its data.
package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"stacktally/server/internal/api"
	"stacktally/server/internal/events"
	"stacktally/server/internal/problem"
)

// ErrDeleted means that the account was deleted after the request was authenticated.
var ErrDeleted = problem.New(api.ProblemCodeUnauthorized, "the account no longer exists")

// State is an account's position in its change history.
type State struct {
	Generation int64
	Cursor     int64
	UsedBytes  int64
}

// CheckGeneration fails with stale_generation unless generation is nil or current.
func (s State) CheckGeneration(generation *int64) error {
	if generation == nil || *generation == s.Generation {
		return nil
	}
	err := problem.New(api.ProblemCodeStaleGeneration,
		"generation %d is not the account's current generation %d", *generation, s.Generation)
	err.Generation = &s.Generation
	return err
}

// NextCursor returns a cursor above every earlier one, even if the clock has moved back.
func (s State) NextCursor(now time.Time) int64 {
	return max(now.UnixMicro(), s.Cursor+1)
}

// Lock takes the account's row lock until tx ends. Every write to an account's records or files
// holds it, which makes commit order equal cursor order.
func Lock(ctx context.Context, tx pgx.Tx, accountID uuid.UUID) (State, error) {
	var state State
	err := tx.QueryRow(ctx,
		`SELECT generation, cursor, used_bytes FROM accounts WHERE id = $1 FOR NO KEY UPDATE`, accountID,
	).Scan(&state.Generation, &state.Cursor, &state.UsedBytes)
	if errors.Is(err, pgx.ErrNoRows) {
		return State{}, ErrDeleted
	}
	if err != nil {
		return State{}, fmt.Errorf("lock account: %w", err)
	}
	return state, nil
}

// SaveState stores the state of an account that tx has locked, and publishes the change.
func SaveState(ctx context.Context, tx pgx.Tx, accountID uuid.UUID, state State) error {
	_, err := tx.Exec(ctx,
		`UPDATE accounts SET generation = $2, cursor = $3, used_bytes = $4 WHERE id = $1`,
		accountID, state.Generation, state.Cursor, state.UsedBytes)
	if err != nil {
		return fmt.Errorf("save account state: %w", err)
	}
	return events.Publish(ctx, tx, accountID)
}
