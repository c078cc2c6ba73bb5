package standin

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"stacktally/server/internal/files"
)

// ObjectTable is a files.ObjectStore in PostgreSQL, so objects last as long as their files rows.
type ObjectTable struct {
	pool *pgxpool.Pool
}

// NewObjectTable creates the dev_objects table if it is missing.
func NewObjectTable(ctx context.Context, pool *pgxpool.Pool) (*ObjectTable, error) {
	// The lock is held to the end of this implicit transaction; IF NOT EXISTS alone races.
	_, err := pool.Exec(ctx, `
		SELECT pg_advisory_xact_lock(hashtext('dev_objects'));
		CREATE TABLE IF NOT EXISTS dev_objects (key text PRIMARY KEY, content bytea NOT NULL)`)
	if err != nil {
		return nil, fmt.Errorf("create dev_objects: %w", err)
	}
	return &ObjectTable{pool: pool}, nil
}

// PutObject implements files.ObjectStore.
func (t *ObjectTable) PutObject(ctx context.Context, key string, file files.File) error {
	_, err := t.pool.Exec(ctx, `INSERT INTO dev_objects (key, content) VALUES ($1, $2)`, key, file.Content)
	return err
}

// GetObject implements files.ObjectStore.
func (t *ObjectTable) GetObject(ctx context.Context, key string) (content []byte, err error) {
	err = t.pool.QueryRow(ctx, `SELECT content FROM dev_objects WHERE key = $1`, key).Scan(&content)
	return content, err
}

// DeleteObject implements files.ObjectStore.
func (t *ObjectTable) DeleteObject(ctx context.Context, key string) error {
	_, err := t.pool.Exec(ctx, `DELETE FROM dev_objects WHERE key = $1`, key)
	return err
}
