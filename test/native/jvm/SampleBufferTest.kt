import app.glassback.device.sensors.SampleBuffer
import kotlin.concurrent.thread

fun main() {
  case("samples of several sensors are copied into one flat batch") {
    val buffer = SampleBuffer(64)
    val reused = floatArrayOf(1f, 2f)
    buffer.add(7, 1_500_000, 3, reused) shouldBe true
    reused[0] = 9f
    buffer.add(8, 2_000_000, 0, floatArrayOf(Float.NaN)) shouldBe false
    buffer.drain().data.toList() shouldBe listOf(7.0, 1.5, 3.0, 2.0, 1.0, 2.0, 8.0, 2.0, 0.0, 1.0, Double.NaN)
    buffer.add(7, 0, 3, reused) shouldBe true
  }
  case("a full buffer keeps whole samples and counts the rest") {
    val buffer = SampleBuffer(12)
    repeat(5) { buffer.add(1, 0, 3, floatArrayOf(1f)) }
    val batch = buffer.drain()
    (batch.data.size to batch.lost) shouldBe (10 to 3)
    buffer.drain().lost shouldBe 0
  }
  case("5 ms steps survive a year of uptime") {
    val buffer = SampleBuffer(64)
    val year = 365 * 86_400 * 1_000_000_000L
    for (nanos in listOf(year, year + 5_000_000)) buffer.add(1, nanos, 3, floatArrayOf())
    val data = buffer.drain().data
    (data[5] - data[1]) shouldBe 5.0
  }
  case("every sample is delivered or counted while another thread drains") {
    val buffer = SampleBuffer(500)
    val sensor = thread { repeat(100_000) { buffer.add(1, 0, 3, floatArrayOf(1f)) } }
    var total = 0
    do {
      val running = sensor.isAlive
      total += buffer.drain().let { it.data.size / 5 + it.lost }
    } while (running)
    total shouldBe 100_000
  }
}
