// Package files stores project logos. PostgreSQL decides which files exist; the object store only
// holds their bytes, and no transaction stays open while it is called.
package files

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"stacktally/server/internal/api"
	"stacktally/server/internal/problem"
)

const (
	// DefaultMaxFileCount is the number of files that one account may hold.
	DefaultMaxFileCount = 1000
	// MaxFileBytes is the size of the largest file.
	MaxFileBytes = 2 << 20
	// objectTimeout bounds one object store call, and is below the app's request timeout.
	objectTimeout = 10 * time.Second
)

// File is a logo's bytes and media type.
type File struct {
	ContentType string
	Content     []byte
}

// ObjectStore holds file content by key. Deleting a missing key succeeds.
type ObjectStore interface {
	PutObject(ctx context.Context, key string, file File) error
	GetObject(ctx context.Context, key string) ([]byte, error)
	DeleteObject(ctx context.Context, key string) error
}

// Service implements upload, download and cleanup.
type Service struct {
	Pool         *pgxpool.Pool
	Objects      ObjectStore
	MaxFileCount int
	Now          func() time.Time
}

// Download returns the account's file with the given hash.
func (s *Service) Download(ctx context.Context, accountID uuid.UUID, hash string) (File, error) {
	var file File
	var objectKey string
	err := s.Pool.QueryRow(ctx,
		`SELECT object_key, content_type FROM files WHERE account_id = $1 AND sha256 = $2 AND state = 'stored'`,
		accountID, hash,
	).Scan(&objectKey, &file.ContentType)
	if errors.Is(err, pgx.ErrNoRows) {
		return File{}, problem.New(api.ProblemCodeNotFound, "the account has no file with sha256 %s", hash)
	}
	if err != nil {
		return File{}, fmt.Errorf("find file: %w", err)
	}

	ctx, cancel := context.WithTimeout(ctx, objectTimeout)
	defer cancel()
	if file.Content, err = s.Objects.GetObject(ctx, objectKey); err != nil {
		return File{}, problem.NewUnavailable("the file store", err)
	}
	return file, nil
}
