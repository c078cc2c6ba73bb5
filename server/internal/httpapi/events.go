package httpapi

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/gorilla/websocket"

	"stacktally/server/internal/api"
	"stacktally/server/internal/auth"
	"stacktally/server/internal/problem"
)

const (
	eventSubprotocol       = "stacktally.v1"
	tokenSubprotocolPrefix = "bearer."
	closeCodeUnauthorized  = 4401
	pingInterval           = 30 * time.Second
	pongTimeout            = 75 * time.Second
	socketWriteTimeout     = 10 * time.Second
	maxClientMessageBytes  = 512
)

// StreamEvents implements GET /sync/events.
func (s *Server) StreamEvents(w http.ResponseWriter, r *http.Request) {
	s.streams.Add(1)
	defer s.streams.Done()

	token := getSubprotocolToken(r)
	session, err := s.Auth.Authenticate(r.Context(), token)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	upgrader := websocket.Upgrader{
		Subprotocols:     []string{eventSubprotocol},
		HandshakeTimeout: socketWriteTimeout,
		// The token is the only credential and no browser attaches it by itself, so every origin is safe.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(w http.ResponseWriter, r *http.Request, _ int, reason error) {
			s.writeError(w, r, problem.NewInvalidRequest("%v", reason))
		},
	}
	conn, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		return // The upgrader has responded.
	}
	defer conn.Close()

	signals, unsubscribe := s.Hub.Subscribe(session.AccountID)
	defer unsubscribe()
	closeCode := s.sendEvents(r.Context(), conn, token, signals)
	// This fails when the client has already disconnected.
	_ = conn.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(time.Second))
}

// WaitForStreams blocks until every event stream has ended. http.Server.Shutdown does not wait for
// hijacked connections.
func (s *Server) WaitForStreams() {
	s.streams.Wait()
}

// sendEvents authenticates again on each signal and ping, which reads the current cursor and
// detects an ended session. It returns the WebSocket close code.
func (s *Server) sendEvents(ctx context.Context, conn *websocket.Conn, token string, signals <-chan struct{}) int {
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		discardMessages(conn)
	}()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	var lastEvent api.SyncEvent
	for {
		session, err := s.Auth.Authenticate(ctx, token)
		if errors.Is(err, auth.ErrUnauthorized) {
			return closeCodeUnauthorized
		}
		if err != nil {
			s.Logger.ErrorContext(ctx, "event stream failed", "request_id", middleware.GetReqID(ctx), "error", err)
			return websocket.CloseInternalServerErr
		}
		event := api.SyncEvent{Cursor: session.AccountState.Cursor, Generation: session.AccountState.Generation}
		if event != lastEvent {
			if conn.SetWriteDeadline(time.Now().Add(socketWriteTimeout)) != nil || conn.WriteJSON(event) != nil {
				return websocket.CloseGoingAway
			}
			lastEvent = event
		}

		select {
		case <-signals:
		case <-pingTicker.C:
			if conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout)) != nil {
				return websocket.CloseGoingAway
			}
		case <-disconnected:
			return websocket.CloseNormalClosure
		case <-s.Shutdown:
			return websocket.CloseGoingAway
		}
	}
}

// discardMessages processes control frames until the client disconnects or stops answering pings.
func discardMessages(conn *websocket.Conn) {
	extendDeadline := func(string) error { return conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	conn.SetReadLimit(maxClientMessageBytes)
	conn.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = conn.ReadMessage()
	}
}

func getSubprotocolToken(r *http.Request) string {
	for _, subprotocol := range websocket.Subprotocols(r) {
		if token, ok := strings.CutPrefix(subprotocol, tokenSubprotocolPrefix); ok {
			return token
		}
	}
	return ""
}
