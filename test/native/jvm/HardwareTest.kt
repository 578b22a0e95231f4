import app.glassback.device.hardware.CleanupStack
import app.glassback.device.hardware.calculateRms
import app.glassback.device.hardware.generateSineWave
import kotlin.math.roundToInt

fun main() {
  case("CleanupStack runs callbacks newest first") {
    val calls = mutableListOf<String>()
    val cleanupStack = CleanupStack()
    cleanupStack.addCallback { calls.add("first") }
    cleanupStack.addCallback { calls.add("second") }
    cleanupStack.runCallbacks()
    calls shouldBe listOf("second", "first")
  }
  case("CleanupStack runs each callback once") {
    var callCount = 0
    val cleanupStack = CleanupStack()
    cleanupStack.addCallback { callCount++ }
    cleanupStack.runCallbacks()
    cleanupStack.runCallbacks()
    callCount shouldBe 1
  }
  case("CleanupStack continues after a callback throws") {
    var callCount = 0
    val cleanupStack = CleanupStack()
    cleanupStack.addCallback { callCount++ }
    cleanupStack.addCallback { error("Camera disconnected") }
    cleanupStack.runCallbacks()
    callCount shouldBe 1
  }
  case("generateSineWave produces frequencyHz cycles") {
    val samples = generateSineWave(frequencyHz = 880).toList()
    val fallingEdgeCount = samples.zipWithNext().count { (previous, next) -> previous > 0 && next <= 0 }
    fallingEdgeCount shouldBe 880
  }
  case("calculateRms returns 0.354 for a half-scale sine wave") {
    val samples = generateSineWave(frequencyHz = 880)
    (calculateRms(samples, samples.size) * 1000).roundToInt() shouldBe 354
  }
  case("calculateRms ignores samples beyond sampleCount") {
    calculateRms(shortArrayOf(0, 0, Short.MAX_VALUE), sampleCount = 2) shouldBe 0.0
  }
}
