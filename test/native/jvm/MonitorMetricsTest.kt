import app.glassback.device.missing
import app.glassback.device.monitor.SysfsSource
import app.glassback.device.monitor.calculateBatteryPercent
import app.glassback.device.monitor.calculateRamUsedPercent
import app.glassback.device.monitor.readMaximum
import app.glassback.device.monitor.readMean
import java.nio.file.Path
import kotlin.io.path.createTempFile
import kotlin.io.path.writeText

private fun writeTempFile(directory: Path, text: String): String {
  val file = createTempFile(directory)
  file.writeText(text)
  return file.toString()
}

private fun createSource(directory: Path, text: String, onlinePath: String = "") =
  SysfsSource(writeTempFile(directory, text), onlinePath, divisor = 1000.0, min = -30.0, max = 125.0)

fun main() {
  case("SysfsSource divides the file's integer by divisor") { directory ->
    createSource(directory, "41200\n").readValue() shouldBe 41.2
  }
  for (invalidText in listOf("0", "-127000", "125000", "", "<unknown>")) {
    case("SysfsSource returns null for \"$invalidText\"") { directory ->
      createSource(directory, invalidText).readValue() shouldBe null
    }
  }
  case("SysfsSource returns null if path does not exist") { directory ->
    SysfsSource("$directory/absent", "", divisor = 1.0, min = 0.0, max = 100.0).readValue() shouldBe null
  }
  case("SysfsSource returns null if onlinePath holds 0") { directory ->
    createSource(directory, "41200", onlinePath = writeTempFile(directory, "0\n")).readValue() shouldBe null
  }
  case("SysfsSource treats an absent onlinePath file as online") { directory ->
    createSource(directory, "41200", onlinePath = "$directory/absent").readValue() shouldBe 41.2
  }
  case("readMaximum ignores invalid sources") { directory ->
    readMaximum(listOf("40000", "200000", "50000").map { createSource(directory, it) }) shouldBe 50.0
  }
  case("readMean ignores invalid sources") { directory ->
    readMean(listOf("40000", "0", "50000").map { createSource(directory, it) }) shouldBe 45.0
  }
  case("readMean returns null for no sources") {
    readMean(emptyList()) shouldBe null
  }
  case("calculateRamUsedPercent returns the used share") {
    calculateRamUsedPercent(mapOf("total" to 8_000_000_000, "free" to 2_000_000_000L)) shouldBe 75.0
  }
  case("calculateRamUsedPercent returns null for a missing record") {
    calculateRamUsedPercent(missing("restricted")) shouldBe null
  }
  case("calculateBatteryPercent divides level by scale") {
    calculateBatteryPercent(mapOf("level" to 51, "scale" to 255)) shouldBe 20.0
  }
  case("calculateBatteryPercent returns null if level and scale are -1") {
    calculateBatteryPercent(mapOf("level" to -1, "scale" to -1)) shouldBe null
  }
}
