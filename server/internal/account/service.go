package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"stacktally/server/internal/events"
)

// Service wipes and deletes accounts.
type Service struct {
	Pool *pgxpool.Pool
	Now  func() time.Time
}

// Wipe deletes the account's data and starts its next generation, once per idempotencyKey.
func (s *Service) Wipe(ctx context.Context, accountID uuid.UUID, idempotencyKey string) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		state, err := Lock(ctx, tx, accountID)
		if err != nil {
			return err
		}
		inserted, err := tx.Exec(ctx,
			`INSERT INTO wipes (account_id, idempotency_key) VALUES ($1, $2) ON CONFLICT DO NOTHING`,
			accountID, idempotencyKey)
		if err != nil {
			return fmt.Errorf("store idempotency key: %w", err)
		}
		if inserted.RowsAffected() == 0 {
			return nil
		}
		if err := deleteData(ctx, tx, accountID); err != nil {
			return err
		}
		return SaveState(ctx, tx, accountID, State{Generation: state.Generation + 1, Cursor: state.NextCursor(s.Now())})
	})
}

// Delete removes the account with its sessions and data.
func (s *Service) Delete(ctx context.Context, accountID uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		// Deleting the row first takes its lock, so no push can commit after deleteData.
		if _, err := tx.Exec(ctx, `DELETE FROM accounts WHERE id = $1`, accountID); err != nil {
			return fmt.Errorf("delete account: %w", err)
		}
		if err := deleteData(ctx, tx, accountID); err != nil {
			return err
		}
		return events.Publish(ctx, tx, accountID)
	})
}

// deleteData makes files unreadable at once and leaves their objects to the cleanup job, so it
// needs neither the job queue nor the object store.
func deleteData(ctx context.Context, tx pgx.Tx, accountID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM records WHERE account_id = $1`, accountID); err != nil {
		return fmt.Errorf("delete records: %w", err)
	}
	_, err := tx.Exec(ctx, `UPDATE files SET state = 'discarded' WHERE account_id = $1 AND state = 'stored'`, accountID)
	if err != nil {
		return fmt.Errorf("discard files: %w", err)
	}
	return nil
}
