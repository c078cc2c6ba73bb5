// Package migrations embeds the goose migrations. They are append-only.
package migrations

import "embed"

// Files holds every SQL migration.
//
//go:embed *.sql
var Files embed.FS
