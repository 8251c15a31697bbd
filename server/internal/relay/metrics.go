package relay

import (
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// Reasons for dropping a message. Package broker reports others.
const (
	dropUnknownType      = "unknown_type"
	dropInvalidSignature = "invalid_signature"
	dropRepeatedSnapshot = "repeated_snapshot"
	dropCongested        = "recipient_congested"
	dropInvalidEvent     = "invalid_event"
)

type metrics struct {
	sockets prometheus.Gauge
	rooms   prometheus.Gauge
	closes  *prometheus.CounterVec
	drops   *prometheus.CounterVec
}

func newMetrics(registerer prometheus.Registerer) *metrics {
	factory := promauto.With(registerer)
	return &metrics{
		sockets: factory.NewGauge(prometheus.GaugeOpts{
			Name: "wingcue_relay_sockets",
			Help: "Sockets on this node.",
		}),
		rooms: factory.NewGauge(prometheus.GaugeOpts{
			Name: "wingcue_relay_rooms",
			Help: "Codes with a socket on this node.",
		}),
		closes: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "wingcue_relay_closed_sockets_total",
			Help: "Sockets that have ended, by reason.",
		}, []string{"reason"}),
		drops: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "wingcue_relay_dropped_messages_total",
			Help: "Messages that were not forwarded, by reason.",
		}, []string{"reason"}),
	}
}

func (m *metrics) countDrop(reason string) {
	m.drops.WithLabelValues(reason).Inc()
}
