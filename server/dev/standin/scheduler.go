package standin

import (
	"context"
	"log/slog"
	"time"
)

// RunPeriodically calls job once per interval until ctx ends.
func RunPeriodically(ctx context.Context, interval time.Duration, logger *slog.Logger, job func(context.Context) error) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := job(ctx); err != nil && ctx.Err() == nil {
				logger.ErrorContext(ctx, "periodic job failed", "error", err)
			}
		}
	}
}
