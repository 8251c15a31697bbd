// Package frame converts between WebSocket frames and the message types of
// package api. A parsed message holds only values that were checked, so
// encoding it again forwards nothing else that the sender wrote.
package frame

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"unicode/utf8"
)

const (
	// MaxBytes limits a frame that carries a payload.
	MaxBytes = 128 << 10
	// MaxSmallBytes limits every other frame.
	MaxSmallBytes = 2 << 10
	// MaxPayloadBytes limits a payload as encoded, without its quotation marks.
	MaxPayloadBytes = 96 << 10

	maxDepth = 32
	// maxValueCount is more than a frame of MaxSmallBytes can hold.
	maxValueCount = MaxSmallBytes / 2
)

// The errors of Parse wrap one of these. They name fields but never quote
// values, so they are safe to log.
var (
	ErrInvalid     = errors.New("invalid frame")
	ErrTooLarge    = errors.New("frame too large")
	ErrUnknownType = errors.New("unknown message type")
)

// Parse returns the client message in data: a Presence, or a value of another
// type in api.ClientMessage. Fields that only the relay may set are left empty.
func Parse(data []byte) (any, error) {
	object, err := parseObject(data)
	if err != nil {
		return nil, err
	}
	messageType := object.readString("type", 0, MaxSmallBytes)
	if object.err != nil {
		return nil, object.err
	}

	parse, isKnown := parsers[messageType]
	// A later protocol version may add a type with a payload.
	hasPayload := messageType == "state" || messageType == "snapshot" || !isKnown && object.hasField("payload")
	if !hasPayload && len(data) > MaxSmallBytes {
		return nil, fmt.Errorf("%w: %d bytes without a payload, limit %d", ErrTooLarge, len(data), MaxSmallBytes)
	}
	if !isKnown {
		return nil, ErrUnknownType
	}

	message := parse(object)
	if object.err != nil {
		return nil, object.err
	}
	return message, nil
}

// Encode returns the frame of a message type of package api.
func Encode(message any) []byte {
	var buffer bytes.Buffer
	encoder := json.NewEncoder(&buffer)
	// HTML escaping would grow each "<" of a payload to 6 bytes.
	encoder.SetEscapeHTML(false)
	if err := encoder.Encode(message); err != nil {
		panic(fmt.Sprintf("encode %T: %v", message, err))
	}
	return bytes.TrimSuffix(buffer.Bytes(), []byte("\n"))
}

// parseObject decodes into a map because encoding/json matches the keys of a
// struct in any letter case.
func parseObject(data []byte) (*object, error) {
	if len(data) > MaxBytes {
		return nil, fmt.Errorf("%w: over %d bytes", ErrTooLarge, MaxBytes)
	}
	if err := checkStructure(data); err != nil {
		return nil, err
	}
	var fields map[string]json.RawMessage
	if !utf8.Valid(data) || json.Unmarshal(data, &fields) != nil {
		return nil, fmt.Errorf("%w: expected a JSON object in UTF-8", ErrInvalid)
	}
	return &object{fields: fields}, nil
}

// checkStructure bounds the work of the JSON decoders here and on the devices,
// in one pass that allocates nothing.
func checkStructure(data []byte) error {
	depth, valueCount, isInString := 0, 0, false
	for index := 0; index < len(data); index++ {
		switch character := data[index]; {
		case character == '\\':
			index++
		case character == '"':
			isInString = !isInString
		case isInString:
		case character == '{' || character == '[':
			if depth++; depth > maxDepth {
				return fmt.Errorf("%w: nested deeper than %d levels", ErrInvalid, maxDepth)
			}
		case character == '}' || character == ']':
			depth--
		case character == ',':
			if valueCount++; valueCount > maxValueCount {
				return fmt.Errorf("%w: more than %d values", ErrInvalid, maxValueCount)
			}
		}
	}
	return nil
}
