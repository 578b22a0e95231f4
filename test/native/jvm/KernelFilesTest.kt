import app.glassback.device.info.listDirectory
import app.glassback.device.info.outputOf
import app.glassback.device.info.readTextFile
import app.glassback.device.missing
import app.glassback.device.reading
import kotlin.io.path.writeText

fun main() {
  case("a file is read as it stands") { folder ->
    folder.resolve("temp").writeText("41200\n")
    readTextFile("$folder/temp") shouldBe "41200\n"
  }
  case("a file that is not there is unreported") { folder ->
    readTextFile("$folder/temp") shouldBe missing("unreported")
  }
  case("a read error is a failure and not an empty text") { folder ->
    readTextFile("$folder") shouldBe missing("failed")
  }
  case("a folder is listed by name") { folder ->
    folder.resolve("thermal_zone0").writeText("")
    listDirectory("$folder") shouldBe listOf("thermal_zone0")
    listDirectory("$folder/absent") shouldBe missing("unreported")
  }
  case("a refusal is restricted, null is unreported, and zero is a value") {
    reading { throw SecurityException() } shouldBe missing("restricted")
    reading { throw java.nio.file.AccessDeniedException("temp") } shouldBe missing("restricted")
    reading { null } shouldBe missing("unreported")
    reading { 0 } shouldBe 0
  }
  case("a command's output is read whole") {
    outputOf("echo", "[ro.a]: [1]") shouldBe "[ro.a]: [1]\n"
  }
}
