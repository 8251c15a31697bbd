package broker

import (
	"io"
	"log/slog"
	"net"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"
)

func TestMain(m *testing.M) {
	// After an outage, this goroutine of go-redis outlives its client by up to 1 s.
	goleak.VerifyTestMain(m, goleak.IgnoreAnyFunction("github.com/redis/go-redis/v9/internal/pool.(*ConnPool).tryDial"))
}

// testBroker records each callback as a line of text.
type testBroker struct {
	*Broker
	t     *testing.T
	calls chan string
}

func startBroker(t *testing.T, address string) testBroker {
	client := redis.NewClient(&redis.Options{Addr: address, ContextTimeoutEnabled: true})
	calls := make(chan string, 100)
	b := New(Options{
		Client:       client,
		Logger:       slog.New(slog.DiscardHandler),
		OnMessage:    func(room string, data []byte) { calls <- room + ": " + string(data) },
		OnSubscribed: func(room string) { calls <- "subscribed to " + room },
		OnDrop:       func(reason string) { calls <- reason },
	})
	t.Cleanup(func() {
		b.Close()
		_ = client.Close()
	})
	return testBroker{b, t, calls}
}

func (b testBroker) expectCall(expected string) {
	b.t.Helper()
	select {
	case actual := <-b.calls:
		assert.Equal(b.t, expected, actual)
	case <-time.After(20 * time.Second):
		require.FailNow(b.t, "timeout", "expected %q", expected)
	}
}

func TestNodeReceivesOnlyOtherNodesMessages(t *testing.T) {
	address := miniredis.RunT(t).Addr()
	first, second := startBroker(t, address), startBroker(t, address)
	for _, b := range []testBroker{first, second} {
		b.Subscribe("room")
		b.expectCall("subscribed to room")
	}

	first.Publish("room", []byte("from first"))
	second.expectCall("room: from first")
	second.Publish("room", []byte("from second"))

	first.expectCall("room: from second")
}

func TestSubscriptionRequestedDuringAnOutageStartsAfterIt(t *testing.T) {
	server := miniredis.RunT(t)
	address := server.Addr()
	server.Close()
	b := startBroker(t, address)
	b.Subscribe("room")
	b.Publish("room", nil)
	b.expectCall(dropExpired)

	require.NoError(t, server.Restart())

	b.expectCall("subscribed to room")
}

// startProxy forwards connections to address. silenceFirst stops the
// first connection's replies without closing it.
func startProxy(t *testing.T, address string) (proxyAddress string, silenceFirst func()) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	upstreams := make(chan net.Conn, 100)
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			upstream, err := net.Dial("tcp", address)
			if err != nil {
				return
			}
			upstreams <- upstream
			go func() { _, _ = io.Copy(client, upstream) }()
			go func() {
				_, _ = io.Copy(upstream, client)
				_ = upstream.Close()
				_ = client.Close()
			}()
		}
	}()
	return listener.Addr().String(), func() { _ = (<-upstreams).SetReadDeadline(time.Now()) }
}

func TestSilentConnectionIsReplaced(t *testing.T) {
	address, silenceFirst := startProxy(t, miniredis.RunT(t).Addr())
	b := startBroker(t, address)
	b.Subscribe("room")
	b.expectCall("subscribed to room")

	silenceFirst()

	b.expectCall("subscribed to room")
}
