package httpapi

import (
	"net"
	"net/netip"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	"golang.org/x/time/rate"

	"wingcue/server/internal/config"
	"wingcue/server/internal/problem"
)

// ipv6NetworkBits is the prefix within which one host can choose any address.
const ipv6NetworkBits = 64

// newAddressExtractor reads X-Forwarded-For only behind trustedProxies.
func newAddressExtractor(trustedProxies []config.TrustedProxy) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, proxy := range trustedProxies {
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP:   proxy.Addr().AsSlice(),
			Mask: net.CIDRMask(proxy.Bits(), proxy.Addr().BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

// getClientAddress returns the key of every per-address limit: an IPv4 address
// or an IPv6 network.
func getClientAddress(c echo.Context) string {
	clientIP := c.RealIP()
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6NetworkBits).Masked().String()
}

// newRateLimiter allows each address burst requests at once, and as many again
// in each refillPeriod.
func newRateLimiter(burst int, refillPeriod time.Duration) echo.MiddlewareFunc {
	store := middleware.NewRateLimiterMemoryStoreWithConfig(middleware.RateLimiterMemoryStoreConfig{
		Rate:      rate.Limit(float64(burst) / refillPeriod.Seconds()),
		Burst:     burst,
		ExpiresIn: refillPeriod,
	})
	return middleware.RateLimiterWithConfig(middleware.RateLimiterConfig{
		Store:               store,
		IdentifierExtractor: func(c echo.Context) (string, error) { return getClientAddress(c), nil },
		DenyHandler:         func(echo.Context, string, error) error { return problem.RateLimited },
	})
}
