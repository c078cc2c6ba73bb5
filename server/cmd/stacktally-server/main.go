// Command stacktally-server runs the production sync server and its job worker.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"stacktally/server/internal/app"
	"stacktally/server/internal/config"
	"stacktally/server/internal/database"
	"stacktally/server/internal/jobs"
	"stacktally/server/internal/mailer"
	"stacktally/server/internal/objectstore"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, env.ToMap(os.Environ()), logger)
	stop()
	if err != nil {
		logger.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

// run connects only to PostgreSQL at startup, so an instance can start while Redis, S3 or the mail
// server is down.
func run(ctx context.Context, variables map[string]string, logger *slog.Logger) error {
	settings, err := config.Load(variables)
	if err != nil {
		return err
	}
	codeMailer, err := mailer.New(settings.SMTP)
	if err != nil {
		return err
	}
	bucket, err := objectstore.New(settings.S3)
	if err != nil {
		return err
	}
	queue, err := jobs.NewQueue(settings.RedisURL, settings.Secret)
	if err != nil {
		return err
	}
	defer queue.Close()
	pool, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	instance, err := app.New(app.Dependencies{
		Pool:           pool,
		Logger:         logger,
		Secret:         settings.Secret,
		CodeQueue:      queue,
		Objects:        bucket,
		Limits:         app.DefaultLimits(),
		TrustedProxies: settings.TrustedProxies,
		Now:            time.Now,
	})
	if err != nil {
		return err
	}
	worker := jobs.Worker{
		Queue:           queue,
		Logger:          logger,
		SendCode:        codeMailer.SendCode,
		RunCleanup:      instance.RunCleanup,
		CleanupInterval: jobs.DefaultCleanupInterval,
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS: %w", err)
	}
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return instance.Serve(ctx, listener) })
	group.Go(func() error { return worker.Run(ctx) })
	return group.Wait()
}
