// Package localdb creates databases for development and tests on the server at DATABASE_URL.
package localdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	// With no user in the URL, pgx connects as PGUSER or the operating system's user.
	defaultServerURL      = "postgres://localhost:5432/postgres"
	duplicateDatabaseCode = "42P04"
)

// CreateIfMissing returns the URL of the database called name.
func CreateIfMissing(ctx context.Context, name string) (string, error) {
	databaseURL, err := url.Parse(getServerURL())
	if err != nil || databaseURL.Scheme == "" {
		return "", errors.New("DATABASE_URL must have the form postgres://user:password@host:5432/database")
	}
	databaseURL.Path = "/" + name

	err = executeStatement(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == duplicateDatabaseCode {
		err = nil
	}
	if err != nil {
		return "", fmt.Errorf("create database %s: %w", name, err)
	}
	return databaseURL.String(), nil
}

// CreateTemporary creates an empty database with a random name. drop removes it.
func CreateTemporary(ctx context.Context) (databaseURL string, drop func() error, err error) {
	name := "stacktally_temporary_" + strings.ToLower(rand.Text())
	databaseURL, err = CreateIfMissing(ctx, name)
	if err != nil {
		return "", nil, err
	}
	return databaseURL, func() error {
		return executeStatement(context.WithoutCancel(ctx), "DROP DATABASE "+name+" WITH (FORCE)")
	}, nil
}

func getServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL)
}

func executeStatement(ctx context.Context, statement string) error {
	// pgx.Connect would reject a URL with pool settings such as pool_max_conns.
	pool, err := pgxpool.New(ctx, getServerURL())
	if err != nil {
		return err
	}
	defer pool.Close()
	_, err = pool.Exec(ctx, statement)
	return err
}
