package servertest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"stacktally/server/internal/api"
)

// eventTimeout is below the server's ping interval, so only a notification can deliver an event.
const eventTimeout = 15 * time.Second

// EventStream is an open /sync/events connection.
type EventStream struct {
	// FirstEvent is the event sent on connect.
	FirstEvent api.SyncEvent

	t    *testing.T
	conn *websocket.Conn
}

// OpenEvents connects with the client's token and reads the first event.
func (c Client) OpenEvents() EventStream {
	c.t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"stacktally.v1", "bearer." + c.Token}}
	conn, response, err := dialer.Dial(strings.Replace(c.BaseURL, "http", "ws", 1)+"/sync/events", nil)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { _ = conn.Close() })
	require.Equal(c.t, "stacktally.v1", conn.Subprotocol())

	stream := EventStream{t: c.t, conn: conn}
	stream.FirstEvent = stream.ReadEvent()
	return stream
}

// ReadEvent returns the next message, after checking it against the SyncEvent schema.
func (s EventStream) ReadEvent() api.SyncEvent {
	s.t.Helper()
	require.NoError(s.t, s.conn.SetReadDeadline(time.Now().Add(eventTimeout)))
	var message Object
	require.NoError(s.t, s.conn.ReadJSON(&message))
	document, err := loadDocument()
	require.NoError(s.t, err)
	require.NoError(s.t, document.Components.Schemas["SyncEvent"].Value.VisitJSON(message))
	return api.SyncEvent{Cursor: int64(message["cursor"].(float64)), Generation: int64(message["generation"].(float64))}
}

// ReadCloseCode requires the next frame to be a close frame and returns its code.
func (s EventStream) ReadCloseCode() int {
	s.t.Helper()
	require.NoError(s.t, s.conn.SetReadDeadline(time.Now().Add(eventTimeout)))
	_, message, err := s.conn.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError, "message: %s", message)
	return closeError.Code
}
