package broker

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
)

// newStalledBroker returns a Broker that never publishes its queue, and the
// reasons for the messages that it has dropped.
func newStalledBroker() (*Broker, *[]string) {
	var dropReasons []string
	return &Broker{
		options:              Options{OnDrop: func(reason string) { dropReasons = append(dropReasons, reason) }},
		queuedBytesByChannel: map[string]int{},
	}, &dropReasons
}

// roomLimitData fills a room's share of the queue, with the separator after the node id.
var roomLimitData = make([]byte, maxRoomQueuedBytes-len(" "))

func TestMessageBeyondTheNodeLimitIsDropped(t *testing.T) {
	b, dropReasons := newStalledBroker()
	for index := range maxQueuedBytes / maxRoomQueuedBytes {
		b.Publish(strconv.Itoa(index), roomLimitData)
	}

	b.Publish("late", nil)

	assert.Equal(t, []string{dropQueueFull}, *dropReasons)
}

func TestFloodingRoomLeavesQueueSpaceForOthers(t *testing.T) {
	b, _ := newStalledBroker()
	for range maxQueuedBytes / maxRoomQueuedBytes {
		b.Publish("flooding", roomLimitData)
	}

	b.Publish("other", nil)

	assert.Equal(t, channelPrefix+"other", b.queue[len(b.queue)-1].channel)
}

func TestPublishedMessagesNoLongerCountTowardsTheirRoom(t *testing.T) {
	b, _ := newStalledBroker()
	b.Publish("room", roomLimitData)

	b.removeMessages(1)

	assert.Empty(t, b.queuedBytesByChannel)
}
