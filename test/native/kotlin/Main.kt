package app.quipstash.keyboard.logic

import java.io.File

fun main(arguments: Array<String>) {
    val (inputPath, outputPath) = arguments
    val input = parseJson(File(inputPath).readText())
    val packStates = input.getList<String>("indexTexts").map(::parsePack)
    val transcripts = input.getList<Any>("vectors").map { vector ->
        val keyboard = ScriptedKeyboard(packStates)
        for (step in vector.getList<List<*>>("steps")) keyboard.runStep(step.filterIsInstance<String>())
        keyboard.transcript.joinToString("\n")
    }
    File(outputPath).writeText(transcripts.joinToString("\n\n"))
}
