// Package events signals account changes to every server instance through LISTEN/NOTIFY.
// A signal carries no data: a subscriber reads the account's current state itself.
package events

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
)

const (
	channelName    = "account_changed"
	reconnectDelay = time.Second
)

// Publish signals the account's subscribers on every instance when tx commits.
func Publish(ctx context.Context, tx pgx.Tx, accountID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `SELECT pg_notify($1, $2)`, channelName, accountID.String()); err != nil {
		return fmt.Errorf("publish account change: %w", err)
	}
	return nil
}

// Hub delivers signals to this instance's subscribers.
type Hub struct {
	mutex       sync.Mutex
	subscribers map[string]map[chan struct{}]struct{}
}

// NewHub returns a Hub that delivers nothing until Listen runs.
func NewHub() *Hub {
	return &Hub{subscribers: map[string]map[chan struct{}]struct{}{}}
}

// Listen receives notifications on its own connection, reconnecting as needed, until ctx ends.
func (h *Hub) Listen(ctx context.Context, config *pgx.ConnConfig, logger *slog.Logger) {
	logError := func(ctx context.Context, err error) {
		if ctx.Err() == nil {
			logger.WarnContext(ctx, "event listener failed", "error", err)
		}
	}
	listener := pgxlisten.Listener{
		Connect:        func(ctx context.Context) (*pgx.Conn, error) { return pgx.ConnectConfig(ctx, config) },
		LogError:       logError,
		ReconnectDelay: reconnectDelay,
	}
	listener.Handle(channelName, h)
	logError(ctx, listener.Listen(ctx))
}

// Subscribe returns a channel that receives a value after the account may have changed.
func (h *Hub) Subscribe(accountID uuid.UUID) (signals <-chan struct{}, unsubscribe func()) {
	key := accountID.String()
	subscriber := make(chan struct{}, 1)

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribers[key] == nil {
		h.subscribers[key] = map[chan struct{}]struct{}{}
	}
	h.subscribers[key][subscriber] = struct{}{}

	return subscriber, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.subscribers[key], subscriber)
		if len(h.subscribers[key]) == 0 {
			delete(h.subscribers, key)
		}
	}
}

// HandleNotification implements pgxlisten.Handler.
func (h *Hub) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	signalSubscribers(h.subscribers[notification.Payload])
	return nil
}

// HandleBacklog implements pgxlisten.BacklogHandler. It signals every subscriber, because
// notifications sent while the listener was disconnected are lost.
func (h *Hub) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribers {
		signalSubscribers(subscribers)
	}
	return nil
}

func signalSubscribers(subscribers map[chan struct{}]struct{}) {
	for subscriber := range subscribers {
		select {
		case subscriber <- struct{}{}:
		default: // A signal is already pending.
		}
	}
}
