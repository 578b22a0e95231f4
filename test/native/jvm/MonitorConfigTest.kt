import app.glassback.device.monitor.MetricFormat
import app.glassback.device.monitor.MetricRow
import app.glassback.device.monitor.MonitorConfig
import java.util.GregorianCalendar

private val RAM_FORMAT = MetricFormat("ram", "RAM", "%", factor = 1.0, offset = 0.0, decimalCount = 0)
private val CELSIUS_FORMAT = MetricFormat("cpuTemperature", "CPU", "°C", factor = 1.0, offset = 0.0, decimalCount = 1)
private val FAHRENHEIT_FORMAT =
  MetricFormat("cpuTemperature", "CPU", "°F", factor = 1.8, offset = 32.0, decimalCount = 1)
private val METRIC_VALUES = mapOf("ram" to 61.7, "cpuTemperature" to 41.2)

private fun createConfig(temperatureFormat: MetricFormat = CELSIUS_FORMAT, languageTag: String = "en-US") =
  MonitorConfig(
    languageTag = languageTag,
    intervalMs = 1000,
    opacity = 1f,
    overlayMetrics = listOf("cpuTemperature"),
    metricFormats = listOf(RAM_FORMAT, temperatureFormat),
    temperatureSources = emptyList(),
    frequencySources = emptyList(),
    unavailableText = "Unavailable",
    notificationTitle = "Floating monitor",
    stopLabel = "Stop",
    refreshHint = "Tap to refresh",
  )

fun main() {
  case("the overlay text has only overlayMetrics, in °C") {
    val config = createConfig(CELSIUS_FORMAT)
    config.formatRows(config.overlayMetrics, METRIC_VALUES) shouldBe listOf(MetricRow("CPU", "41.2 °C"))
  }
  case("the overlay text converts to °F") {
    val config = createConfig(FAHRENHEIT_FORMAT)
    config.formatRows(config.overlayMetrics, METRIC_VALUES) shouldBe listOf(MetricRow("CPU", "106.2 °F"))
  }
  case("the widget text has all metrics, in °C") {
    val config = createConfig(CELSIUS_FORMAT)
    config.formatRows(config.widgetMetrics, METRIC_VALUES) shouldBe
      listOf(MetricRow("RAM", "62 %"), MetricRow("CPU", "41.2 °C"))
  }
  case("the widget text converts to °F") {
    val config = createConfig(FAHRENHEIT_FORMAT)
    config.formatRows(config.widgetMetrics, METRIC_VALUES).map { it.valueText } shouldBe listOf("62 %", "106.2 °F")
  }
  case("a null value is formatted as unavailableText, not as 32 °F") {
    val config = createConfig(FAHRENHEIT_FORMAT)
    val values = mapOf("ram" to 61.7, "cpuTemperature" to null)
    config.formatRows(config.widgetMetrics, values).map { it.valueText } shouldBe listOf("62 %", "Unavailable")
  }
  case("the decimal separator follows languageTag") {
    val config = createConfig(languageTag = "es-ES")
    config.formatRows(config.overlayMetrics, METRIC_VALUES).single().valueText shouldBe "41,2 °C"
  }
  case("the widget footer has the time of the reading") {
    val readAt = GregorianCalendar(2027, 0, 8, 15, 4, 5).time
    createConfig(languageTag = "en-GB").formatWidgetFooter(readAt) shouldBe "15:04:05 · Tap to refresh"
  }
}
