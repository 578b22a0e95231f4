import type { sensorKinds as english } from '../en/sensorKinds';

export const sensorKinds: typeof english = {
  accelerometer: {
    name: 'Acelerómetro',
    about:
      'Mide la aceleración, incluida la gravedad. Pon el teléfono plano: Z debería marcar cerca de 9,81.',
  },
  magnetometer: {
    name: 'Magnetómetro',
    about:
      'Mide el campo magnético, del que la Tierra aporta de 22 a 67 µT. Acerca unos auriculares y verás el salto.',
  },
  orientation: {
    name: 'Orientación',
    about:
      'Da el rumbo y la inclinación como tres ángulos, para apps antiguas. Gira el teléfono en la mesa: el acimut va de 0 a 360.',
  },
  gyroscope: {
    name: 'Giroscopio',
    about: 'Mide la velocidad de giro en cada eje. Gíralo sobre una mesa: solo debería moverse Z.',
  },
  light: {
    name: 'Luz',
    about: 'Mide la luz que llega a la pantalla. Tapa el borde superior y luego apunta a una ventana.',
  },
  barometer: {
    name: 'Barómetro',
    about:
      'Mide la presión del aire. Sube el teléfono desde el suelo hasta encima de la cabeza: bajará unos 0,25 hPa.',
  },
  temperature: {
    name: 'Temperatura interna',
    about: 'Mide la temperatura dentro del teléfono, para apps antiguas. Mira cómo sube al cargar.',
  },
  proximity: {
    name: 'Proximidad',
    about:
      'Detecta la oreja en las llamadas. Casi todos indican solo cerca o lejos. Tapa la parte alta de la pantalla.',
  },
  gravity: {
    name: 'Gravedad',
    about:
      'Da la dirección de la gravedad sin las sacudidas. Inclina el teléfono: el total debería seguir cerca de 9,81.',
  },
  linearAcceleration: {
    name: 'Aceleración lineal',
    about:
      'Mide la aceleración sin la gravedad. Desliza el teléfono por la mesa: debería volver a cero al parar.',
  },
  rotationVector: {
    name: 'Vector de rotación',
    about:
      'Combina tres sensores para dar la orientación respecto al norte magnético. Da una vuelta y mira la brújula.',
  },
  humidity: {
    name: 'Humedad',
    about: 'Mide la humedad relativa del aire. Echa el aliento con suavidad en las aberturas del teléfono.',
  },
  ambientTemperature: {
    name: 'Temperatura del aire',
    about:
      'Mide el aire que rodea al teléfono, cuyo calor puede subirla. Déjalo junto a una ventana abierta.',
  },
  magnetometerUncalibrated: {
    name: 'Magnetómetro sin calibrar',
    about:
      'Da el campo en bruto y la parte atribuida al propio teléfono. Dibuja un ocho: el sesgo puede actualizarse.',
  },
  gameRotationVector: {
    name: 'Vector de rotación para juegos',
    about: 'Da la orientación del teléfono sin el norte. Acerca un imán: no debería cambiar nada.',
  },
  gyroscopeUncalibrated: {
    name: 'Giroscopio sin calibrar',
    about:
      'Da el giro en bruto y su deriva estimada. Deja el teléfono quieto: cada eje debería igualar a su sesgo.',
  },
  significantMotion: {
    name: 'Movimiento significativo',
    about: 'Se activa cuando parece que te desplazas. Camina unos diez segundos.',
  },
  stepDetector: {
    name: 'Detector de pasos',
    about: 'Se activa con cada paso. Da diez pasos y compara el recuento.',
  },
  stepCounter: {
    name: 'Contador de pasos',
    about:
      'Cuenta los pasos desde el arranque, mientras alguna app escucha. Da veinte pasos: puede tardar unos segundos.',
  },
  geomagneticRotationVector: {
    name: 'Vector de rotación geomagnético',
    about: 'Da la orientación sin usar el giroscopio, para ahorrar energía. Gira despacio y mira la brújula.',
  },
  heartRate: {
    name: 'Frecuencia cardíaca',
    about: 'Estima el pulso con luz. Apoya la yema del dedo en el sensor y no te muevas.',
  },
  tiltDetector: {
    name: 'Detector de inclinación',
    about: 'Se activa cuando la inclinación cambia 35° o más. Levántalo de la mesa y ponlo vertical.',
  },
  wakeGesture: {
    name: 'Gesto de activación',
    about:
      'Se activa con el gesto del fabricante para encender la pantalla. Prueba a levantarlo o a tocarlo dos veces.',
  },
  glanceGesture: {
    name: 'Gesto de vistazo',
    about:
      'Se activa con el gesto del fabricante para ojear la pantalla. Empuja un poco el teléfono sobre la mesa.',
  },
  pickUpGesture: {
    name: 'Gesto de levantar',
    about: 'Se activa al levantar el teléfono. Déjalo un momento y luego levántalo.',
  },
  wristTilt: {
    name: 'Giro de muñeca',
    about: 'Se activa cuando la pantalla gira hacia tu cara. Gírala como si fuera un reloj.',
  },
  deviceOrientation: {
    name: 'Orientación del dispositivo',
    about:
      'Indica qué borde está arriba, en cuartos de giro. Sujeta el teléfono en vertical y ponlo de lado.',
  },
  pose: {
    name: 'Pose',
    about: 'Sigue el giro y la posición en el espacio. Mueve el teléfono un metro y mira la posición.',
  },
  stationaryDetector: {
    name: 'Detector de reposo',
    about: 'Se activa cuando el teléfono lleva unos cinco segundos quieto. Déjalo y espera.',
  },
  motionDetector: {
    name: 'Detector de movimiento',
    about: 'Se activa cuando el teléfono lleva unos cinco segundos moviéndose. Cruza la habitación con él.',
  },
  heartBeat: {
    name: 'Latido',
    about: 'Se activa con cada latido que detecta. Apoya la yema del dedo en el sensor.',
  },
  dynamicSensorMeta: {
    name: 'Gestor de sensores dinámicos',
    about:
      'Avisa a Android cuando se conectan sensores y no tiene lecturas. Conecta un mando y mira la lista.',
  },
  additionalInfo: {
    name: 'Datos adicionales de sensores',
    about:
      'Lleva datos de calibración de otros sensores y no tiene lecturas. Abre uno de ellos para ver valores.',
  },
  offBody: {
    name: 'Detector de contacto corporal',
    about: 'Marca 1 mientras llevas puesto el dispositivo y 0 si no. Quítatelo y vuelve a ponértelo.',
  },
  accelerometerUncalibrated: {
    name: 'Acelerómetro sin calibrar',
    about:
      'Da la aceleración en bruto y su sesgo estimado. Pon el teléfono plano: Z menos su sesgo debería rondar 9,81.',
  },
  hingeAngle: {
    name: 'Ángulo de la bisagra',
    about: 'Mide cuánto está abierto un teléfono plegable. Ábrelo del todo: debería marcar 180°.',
  },
  headTracker: {
    name: 'Seguimiento de cabeza',
    about:
      'Sigue tu cabeza con los auriculares, para el audio espacial. Android suele reservárselo; si no, gira la cabeza.',
  },
  accelerometerLimited: {
    name: 'Acelerómetro de ejes limitados',
    about: 'Mide la aceleración solo en algunos ejes e indica cuáles. Mueve el dispositivo por cada uno.',
  },
  gyroscopeLimited: {
    name: 'Giroscopio de ejes limitados',
    about: 'Mide el giro solo en algunos ejes e indica cuáles. Gira el dispositivo sobre cada uno.',
  },
  accelerometerLimitedUncalibrated: {
    name: 'Acelerómetro de ejes limitados sin calibrar',
    about: 'Da la aceleración en bruto y el sesgo solo en algunos ejes. Mueve el dispositivo por cada uno.',
  },
  gyroscopeLimitedUncalibrated: {
    name: 'Giroscopio de ejes limitados sin calibrar',
    about:
      'Da el giro en bruto y la deriva solo en algunos ejes. Déjalo quieto: cada eje debería igualar a su sesgo.',
  },
  heading: {
    name: 'Rumbo',
    about: 'Da la dirección respecto al norte geográfico y su error probable. Da una vuelta completa.',
  },
};
