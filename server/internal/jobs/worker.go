package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"

	"stacktally/server/internal/auth"
)

const (
	// DefaultCleanupInterval is the production value of Worker.CleanupInterval.
	DefaultCleanupInterval = 5 * time.Minute

	workerConcurrency = 10
	// A user is waiting for the code, so the worker checks more often than asynq's defaults.
	taskCheckInterval  = 250 * time.Millisecond
	retryCheckInterval = time.Second
	maxRetryDelay      = time.Minute
)

// Worker processes a Queue's tasks. Every instance runs one.
type Worker struct {
	Queue           *Queue
	Logger          *slog.Logger
	SendCode        func(context.Context, auth.CodeMessage) error
	RunCleanup      func(context.Context) error
	CleanupInterval time.Duration
}

// Run processes tasks until ctx ends. It keeps reconnecting while Redis is down.
func (w *Worker) Run(ctx context.Context) error {
	mux := asynq.NewServeMux()
	mux.HandleFunc(sendCodeTaskType, w.handleSendCode)
	mux.HandleFunc(cleanupTaskType, w.handleCleanup)
	logger := asynqLogger{w.Logger}
	server := asynq.NewServer(w.Queue.redis, asynq.Config{
		Concurrency:              workerConcurrency,
		TaskCheckInterval:        taskCheckInterval,
		DelayedTaskCheckInterval: retryCheckInterval,
		RetryDelayFunc:           getRetryDelay,
		Logger:                   logger,
		LogLevel:                 asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			w.Logger.ErrorContext(ctx, "job failed", "type", task.Type(), "error", err)
		}),
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start job server: %w", err)
	}
	defer server.Shutdown()

	// Unique keeps the instances' schedulers from queueing a cleanup while one is pending.
	scheduler := asynq.NewScheduler(w.Queue.redis, &asynq.SchedulerOpts{Logger: logger, LogLevel: asynq.WarnLevel})
	cleanupTask := asynq.NewTask(cleanupTaskType, nil, asynq.MaxRetry(0), asynq.Unique(w.CleanupInterval))
	if _, err := scheduler.Register("@every "+w.CleanupInterval.String(), cleanupTask); err != nil {
		return fmt.Errorf("schedule cleanup: %w", err)
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	<-ctx.Done()
	return nil
}

func (w *Worker) handleSendCode(ctx context.Context, task *asynq.Task) error {
	message, err := w.Queue.decryptCode(task.Payload())
	if err != nil {
		return errors.Join(err, asynq.SkipRetry)
	}
	if time.Now().After(message.ExpiresAt) {
		return nil
	}
	return w.SendCode(ctx, message)
}

func (w *Worker) handleCleanup(ctx context.Context, _ *asynq.Task) error {
	return w.RunCleanup(ctx)
}

func getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return min(time.Second<<retryCount, maxRetryDelay)
}
