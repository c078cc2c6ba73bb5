// Command dev runs the sync server for development. It needs only PostgreSQL: mail, jobs and files
// are stand-ins, and anyone who can reach it can read sign-in codes.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"stacktally/server/dev/localdb"
	"stacktally/server/dev/standin"
	"stacktally/server/internal/app"
	"stacktally/server/internal/database"
	"stacktally/server/internal/secret"
)

const (
	cleanupInterval = time.Minute
	// A constant secret keeps sessions valid across restarts.
	developmentSecret = "stacktally development secret"
	databaseHelp      = `The sync server has no usable database. Start PostgreSQL and set DATABASE_URL, for example:
  export DATABASE_URL=postgres://user:password@localhost:5432/stacktally`
)

func main() {
	isTemporary := flag.Bool("temporary-database", false, "create an empty database and drop it on exit")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, *isTemporary, os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, isTemporary bool, output io.Writer) (err error) {
	databaseURL, dropDatabase, err := selectDatabase(ctx, isTemporary)
	if err != nil {
		return fmt.Errorf("%s\nCause: %w", databaseHelp, err)
	}
	defer func() { err = errors.Join(err, dropDatabase()) }()
	pool, err := database.Open(ctx, databaseURL)
	if err != nil {
		return fmt.Errorf("%s\nCause: %w", databaseHelp, err)
	}
	defer pool.Close()

	objects, err := standin.NewObjectTable(ctx, pool)
	if err != nil {
		return err
	}
	inbox := standin.NewInbox(output)
	logger := slog.New(slog.NewTextHandler(os.Stderr, nil))
	// Every simulator and test signs in from this machine's address.
	limits := app.DefaultLimits()
	limits.SignIn.CodesPerIP = nil
	limits.SignIn.GuessesPerIP = nil

	instance, err := app.New(app.Dependencies{
		Pool:      pool,
		Logger:    logger,
		Secret:    secret.Key(developmentSecret),
		CodeQueue: inbox,
		Objects:   objects,
		Limits:    limits,
		Now:       time.Now,
	})
	if err != nil {
		return err
	}
	instance.Handler = addDevRoutes(instance.Handler, inbox)

	address := net.JoinHostPort(cmp.Or(os.Getenv("HOST"), "127.0.0.1"), cmp.Or(os.Getenv("PORT"), "8080"))
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("%w; set HOST or PORT to use another address", err)
	}
	fmt.Fprintf(output, "Sync server: http://%s\n", listener.Addr())
	go standin.RunPeriodically(ctx, cleanupInterval, logger, instance.RunCleanup)
	return instance.Serve(ctx, listener)
}

// selectDatabase returns a temporary database, else DATABASE_URL, else the local stacktally_dev.
func selectDatabase(ctx context.Context, isTemporary bool) (databaseURL string, drop func() error, err error) {
	if isTemporary {
		return localdb.CreateTemporary(ctx)
	}
	databaseURL = os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		databaseURL, err = localdb.CreateIfMissing(ctx, "stacktally_dev")
	}
	return databaseURL, func() error { return nil }, err
}
