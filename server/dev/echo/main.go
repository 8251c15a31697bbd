// Command echo serves a bare WebSocket echo on a free loopback port, and prints
// its URL. It is the benchmarks' baseline for latency.
package main

import (
	"fmt"
	"log"
	"net"
	"net/http"

	"github.com/gorilla/websocket"
)

func main() {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		log.Fatal(err)
	}
	fmt.Printf("http://%s\n", listener.Addr())
	log.Fatal(http.Serve(listener, http.HandlerFunc(echoFrames)))
}

func echoFrames(writer http.ResponseWriter, request *http.Request) {
	conn, err := (&websocket.Upgrader{}).Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has responded
	}
	defer conn.Close()
	for {
		frameType, data, err := conn.ReadMessage()
		if err != nil || conn.WriteMessage(frameType, data) != nil {
			return
		}
	}
}
