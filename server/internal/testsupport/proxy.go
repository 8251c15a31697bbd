package testsupport

import (
	"io"
	"net"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy simulates an outage of a TCP server: it closes each new connection
// until IsOnline is set, and forwards connections afterwards.
type Proxy struct {
	Address  string
	IsOnline atomic.Bool
}

// StartOfflineProxy starts a Proxy to targetAddress on a free port.
func StartOfflineProxy(t *testing.T, targetAddress string) *Proxy {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	proxy := &Proxy{Address: listener.Addr().String()}
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(connection, targetAddress)
		}
	}()
	return proxy
}

// GetUnreachableAddress returns an address at which every connection fails.
// Unlike a closed port, no other process can take it during the test.
func GetUnreachableAddress(t *testing.T) string {
	return StartOfflineProxy(t, "").Address
}

func (p *Proxy) forwardConnection(connection net.Conn, targetAddress string) {
	defer connection.Close()
	if !p.IsOnline.Load() {
		return
	}
	target, err := net.Dial("tcp", targetAddress)
	if err != nil {
		return
	}
	defer target.Close()
	go func() { _, _ = io.Copy(connection, target) }()
	_, _ = io.Copy(target, connection)
}
