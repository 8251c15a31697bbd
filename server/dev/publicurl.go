package main

import (
	"net"
	"strconv"
)

// findPublicURL returns the origin at which another device on the LAN reaches
// listener, so that a QR code opens there.
func findPublicURL(listener net.Listener) (string, error) {
	address := listener.Addr().(*net.TCPAddr)
	host := address.IP.String()
	if address.IP.IsUnspecified() {
		interfaceAddresses, err := net.InterfaceAddrs()
		if err != nil {
			return "", err
		}
		host = selectLANHost(interfaceAddresses)
	}
	return "http://" + net.JoinHostPort(host, strconv.Itoa(address.Port)), nil
}

func selectLANHost(interfaceAddresses []net.Addr) string {
	for _, address := range interfaceAddresses {
		if network, ok := address.(*net.IPNet); ok && network.IP.To4() != nil && network.IP.IsPrivate() {
			return network.IP.String()
		}
	}
	return "localhost"
}
