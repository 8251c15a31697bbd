package relay

import (
	"encoding/json"
	"maps"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

var pinHash = strings.Repeat("a", 64)

type message map[string]any

func (m message) with(fields message) message {
	result := maps.Clone(m)
	maps.Copy(result, fields)
	return result
}

func buildState(payload string) message {
	return message{"type": "state", "sequenceNumber": 1, "payload": payload}
}

func buildSnapshot(recipientID, payload string) message {
	return message{"type": "snapshot", "recipientId": recipientID, "name": "Phone", "payload": payload}
}

func buildAcceptance(socketID string) message {
	return message{"type": "join_accepted", "socketId": socketID}
}

func buildDenial(socketID, reason string) message {
	return message{"type": "join_denied", "socketId": socketID, "reason": reason}
}

var (
	presence        = message{"type": "presence", "sequenceNumber": 1, "name": "Phone", "revision": 0, "updatedBy": ""}
	snapshotRequest = message{"type": "snapshot_request", "name": "Phone"}
	relayPing       = message{"type": "ping", "sentAt": 1}
	fromHost        = message{"senderId": "host", "role": "controller"}
	fromDisplay     = message{"senderId": "display", "role": "display"}
)

// peer is a device's end of a socket.
type peer struct {
	t    testing.TB
	conn *websocket.Conn
}

// connect opens a socket and sends messages on it.
func (n *node) connect(messages ...message) *peer {
	n.t.Helper()
	conn, _, err := websocket.DefaultDialer.Dial(n.url, nil)
	require.NoError(n.t, err)
	n.t.Cleanup(func() { _ = conn.Close() })
	p := &peer{n.t, conn}
	for _, m := range messages {
		p.send(m)
	}
	return p
}

func (p *peer) send(m message) {
	p.t.Helper()
	p.sendText(string(mustGet(json.Marshal(m))))
}

func (p *peer) sendText(text string) {
	p.t.Helper()
	require.NoError(p.t, p.conn.WriteMessage(websocket.TextMessage, []byte(text)))
}

func (p *peer) read() ([]byte, error) {
	_ = p.conn.SetReadDeadline(time.Now().Add(waitTimeout))
	_, data, err := p.conn.ReadMessage()
	return data, err
}

func (p *peer) receive() message {
	p.t.Helper()
	data, err := p.read()
	require.NoError(p.t, err)
	var m message
	require.NoError(p.t, json.Unmarshal(data, &m))
	return m
}

// expect requires the next message to have exactly the expected fields.
func (p *peer) expect(expected message) {
	p.t.Helper()
	require.JSONEq(p.t, string(mustGet(json.Marshal(expected))), string(mustGet(json.Marshal(p.receive()))))
}

func (p *peer) expectType(expected string) message {
	p.t.Helper()
	m := p.receive()
	require.Equal(p.t, expected, m["type"])
	return m
}

// expectJoin returns the socketId of the join.
func (p *peer) expectJoin(deviceID string) string {
	p.t.Helper()
	join := p.expectType("join")
	require.Equal(p.t, deviceID, join["deviceId"])
	return join["socketId"].(string)
}

// expectNothing proves with a round trip that an admitted socket is open, that
// its node has handled all that it sent, and that nothing is queued for it.
func (p *peer) expectNothing() {
	p.t.Helper()
	p.send(relayPing)
	require.NotContains(p.t, p.expectType("pong"), "senderId")
}

// expectClose requires a close frame, with no message before it.
func (p *peer) expectClose(expectedCode int) {
	p.t.Helper()
	data, err := p.read()
	require.True(p.t, websocket.IsCloseError(err, expectedCode), "expected close %d, got %q, %v", expectedCode, data, err)
}

// skipToClose discards messages and requires a close frame after them.
func (p *peer) skipToClose(expectedCode int) {
	p.t.Helper()
	var err error
	for err == nil {
		_, err = p.read()
	}
	require.True(p.t, websocket.IsCloseError(err, expectedCode), "expected close %d, got %v", expectedCode, err)
}
