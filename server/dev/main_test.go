package main

import (
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"wingcue/server/internal/testsupport"
)

func TestProcessesThatStartTogetherCreateAndMigrateTheDatabase(t *testing.T) {
	databaseURL, _ := testsupport.ReserveDatabase(t)
	var processes errgroup.Group
	for range 2 {
		processes.Go(func() error { return prepareDatabase(t.Context(), databaseURL) })
	}

	require.NoError(t, processes.Wait())
	assert.Zero(t, testsupport.CountRows(t, testsupport.OpenDatabase(t, databaseURL), "logos"))
}

func TestUnreachableDatabaseEndsWithAnExampleURL(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres://"+testsupport.GetUnreachableAddress(t)+"/wingcue")
	assert.ErrorContains(t, runDevServer(), "DATABASE_URL=postgres://")
}

func TestLANHostIsThePrivateIPv4Address(t *testing.T) {
	var addresses []net.Addr
	for _, ip := range []string{"127.0.0.1", "fd00::1", "169.254.0.1", "192.168.1.20"} {
		addresses = append(addresses, &net.IPNet{IP: net.ParseIP(ip)})
	}
	assert.Equal(t, "192.168.1.20", selectLANHost(addresses))
}

func TestLANHostIsLocalhostWithoutANetwork(t *testing.T) {
	assert.Equal(t, "localhost", selectLANHost(nil))
}
